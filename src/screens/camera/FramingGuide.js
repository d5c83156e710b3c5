import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/themeHooks.js';

// The four corners of a page, in a viewfinder of 300 x 400.
const CORNERS_PATH = [
  'M18 52 V24 Q18 12 30 12 H58',
  'M242 12 H270 Q282 12 282 24 V52',
  'M282 348 V376 Q282 388 270 388 H242',
  'M58 388 H30 Q18 388 18 376 V348',
].join(' ');

export function FramingGuide() {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 300 400">
        <Path d={CORNERS_PATH} fill="none" stroke={colors.accent} strokeWidth={3.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
