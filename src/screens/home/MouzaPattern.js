import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Polygon, RadialGradient, Stop } from 'react-native-svg';
import { GOLD_PARCEL_INDEX, PARCEL_POLYGONS } from '../../components/Logo.js';
import { useColors } from '../../theme/themeHooks.js';

/** A mouza map that fades out from its parent's top right corner. */
export function MouzaPattern() {
  const colors = useColors();
  return (
    <Svg aria-hidden width={120} height={120} viewBox="1 7 56 56" style={styles.pattern}>
      <Defs>
        <RadialGradient id="fade" cx={57} cy={7} r={56} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={colors.onResultCard} stopOpacity={0.4} />
          <Stop offset={1} stopColor={colors.onResultCard} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G stroke="url(#fade)" strokeWidth={0.5} fillOpacity={0.45}>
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
