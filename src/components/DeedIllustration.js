import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../theme/themeHooks.js';

const PAGE_WIDTH = 150;
const PAGE_HEIGHT = 208;
const MARGIN = 15;
const FIRST_LINE_TOP = 62;
const LINE_PITCH = 15;
const LINE_WIDTHS = [120, 110, 120, 84, 120, 104, 120, 120, 66];

/** A page of stamp paper. */
export function DeedIllustration({ height }) {
  const colors = useColors();
  const width = (height * PAGE_WIDTH) / PAGE_HEIGHT;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={`-1 -1 ${PAGE_WIDTH + 2} ${PAGE_HEIGHT + 2}`}>
      <Rect width={PAGE_WIDTH} height={PAGE_HEIGHT} rx={8} fill={colors.surface} stroke={colors.outline} />
      <Rect x={MARGIN} y={MARGIN} width={120} height={34} rx={4} fill={colors.primary} opacity={0.22} />
      {LINE_WIDTHS.map((lineWidth, index) => (
        <Rect
          key={index}
          x={MARGIN}
          y={FIRST_LINE_TOP + index * LINE_PITCH}
          width={lineWidth}
          height={4}
          rx={2}
          fill={colors.fieldOutline}
          opacity={0.6}
        />
      ))}
    </Svg>
  );
}
