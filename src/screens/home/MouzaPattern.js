import { StyleSheet } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';
import { GOLD_PARCEL_INDEX, PARCEL_POLYGONS } from '../../components/Logo.js';
import { useColors } from '../../theme/themeHooks.js';

/** A faint mouza map that covers its parent from the top right corner. */
export function MouzaPattern() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={150} height={170} viewBox="1 7 53 56" preserveAspectRatio="none" style={styles.pattern}>
      <G stroke={colors.onResultCard} strokeOpacity={0.1} strokeWidth={0.4} fillOpacity={0.4}>
        {PARCEL_POLYGONS.map((points, index) => (
          <Polygon key={points} points={points} fill={index === GOLD_PARCEL_INDEX ? colors.accent : 'none'} />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', top: 0, right: 0 },
});
