import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/themeHooks.js';
import { RADIUS } from '../theme/tokens.js';
import { getToneColorNames } from '../theme/tones.js';
import { AppIcon } from './AppIcon.js';

/** An icon on a tinted background. size is 'md', 'lg' or 'xl'. */
export function IconTile({ icon, tone = 'primary', size = 'md' }) {
  const colors = useColors();
  const { foreground, background } = getToneColorNames(tone);
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <AppIcon name={icon} size={size} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { width: 44, height: 44, borderRadius: RADIUS.field },
  lg: { width: 52, height: 52, borderRadius: RADIUS.button },
  xl: { width: 104, height: 104, borderRadius: RADIUS.pill },
});
