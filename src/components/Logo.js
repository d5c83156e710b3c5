import Svg, { G, Polygon, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../theme/colors.js';

/** Sixteen parcels of a mouza map, on a 64 × 64 grid. */
export const PARCEL_POLYGONS = [
  '0,0 13,0 17.4,16.2 0,14.3',
  '13,0 34.5,0 31,17.5 17.4,16.2',
  '34.5,0 46.7,0 49.5,16.3 31,17.5',
  '46.7,0 64,0 64,17.1 49.5,16.3',
  '0,14.3 17.4,16.2 17.9,30.5 0,32.8',
  '17.4,16.2 31,17.5 31.2,33.2 17.9,30.5',
  '31,17.5 49.5,16.3 49.2,29.3 31.2,33.2',
  '49.5,16.3 64,17.1 64,33.1 49.2,29.3',
  '0,32.8 17.9,30.5 18.5,49.8 0,47.8',
  '17.9,30.5 31.2,33.2 29.7,48.1 18.5,49.8',
  '31.2,33.2 49.2,29.3 50.5,49.1 29.7,48.1',
  '49.2,29.3 64,33.1 64,48.9 50.5,49.1',
  '0,47.8 18.5,49.8 16.5,64 0,64',
  '18.5,49.8 29.7,48.1 34.5,64 16.5,64',
  '29.7,48.1 50.5,49.1 50.5,64 34.5,64',
  '50.5,49.1 64,48.9 64,64 50.5,64',
];
export const GOLD_PARCEL_INDEX = 6;

/** The app's mark, which keeps its colours in the dark theme. */
export function Logo({ size = 40 }) {
  const { primary, background, accent } = LIGHT_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-14 -14 92 92">
      <Rect x={-14} y={-14} width={92} height={92} rx={24} fill={primary} />
      <G stroke={primary} strokeWidth={3.4} strokeLinejoin="round">
        {PARCEL_POLYGONS.map((points, index) => (
          <Polygon key={points} points={points} fill={index === GOLD_PARCEL_INDEX ? accent : background} />
        ))}
      </G>
    </Svg>
  );
}
