import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { DeedIllustration } from '../../components/DeedIllustration.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

const SCAN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: '-42%' }] }, to: { transform: [{ translateY: '42%' }] } },
  animationDuration: '1.8s',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** A page with a gold line that sweeps over it. */
export function ScanningPage({ height }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <View style={styles.container}>
      <DeedIllustration height={height} />
      <Animated.View style={[styles.overlay, !isMotionReduced && SCAN_ANIMATION]}>
        <View style={styles.line} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignSelf: 'center', overflow: 'hidden', paddingHorizontal: SPACING.lg },
  overlay: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, justifyContent: 'center' },
  line: { height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
