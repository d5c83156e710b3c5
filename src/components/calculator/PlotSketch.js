import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import { formatMeasurement } from '../../models/numerals.js';
import { getPlotOutline } from '../../models/plot/getPlotOutline.js';
import { getInchesName } from '../../models/plot/plotSides.js';
import { createStylesHook, useColors } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { MIN_SUMMARY_WIDTH } from './CalculationCard.js';
import { fitVertices, getCenteredLabelFrame, getSideLabelFrame } from './sketchLayout.js';

const CANVAS_HEIGHT = 108;
const MIN_CANVAS_WIDTH = 120;
const MAX_CANVAS_WIDTH = 176;
// The screen's and the card's padding on both sides, and the gap after the main result.
const HORIZONTAL_SPACING = 4 * SPACING.lg + SPACING.md;
const LABEL_DECIMAL_PLACE_COUNT = 2;

/** Returns the size before fontScale enlarges it. The canvas is beside the main result if it fits, or else below. */
function getCanvasSize(windowWidth, fontScale) {
  const fullWidth = (windowWidth - HORIZONTAL_SPACING) / fontScale;
  const remainingWidth = fullWidth - MIN_SUMMARY_WIDTH;
  const width = remainingWidth >= MIN_CANVAS_WIDTH ? remainingWidth : fullWidth;
  return { width: Math.min(MAX_CANVAS_WIDTH, width), height: CANVAS_HEIGHT };
}

function formatLength(length) {
  return formatMeasurement(length, LABEL_DECIMAL_PLACE_COUNT, { shouldTrimZeros: true });
}

/** ৪৫.৫, or ৪৫'৬" in feet and inches. A side that is not measured has blank text. */
function formatSideLabel(inputs, sideName) {
  const length = inputs[sideName];
  const inches = inputs[getInchesName(sideName)];
  const footMark = inputs.lengthUnit === 'footInch' ? "'" : '';
  const lengthText = length ? `${formatLength(length)}${footMark}` : '';
  return inches ? `${lengthText}${formatLength(inches)}"` : lengthText;
}

function SketchLabel({ text, frame, isDiagonal = false }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  if (text === '') return null;
  const scaledFrame = {
    left: frame.left * fontScale,
    top: frame.top * fontScale,
    width: frame.width * fontScale,
    transform: [{ rotate: `${frame.rotationRadians}rad` }],
  };
  return (
    <View style={[styles.label, isDiagonal && styles.diagonalLabel, scaledFrame]}>
      <AppText variant="small" color={isDiagonal ? 'accent' : 'onResultCard'}>
        {text}
      </AppText>
    </View>
  );
}

/** A picture of the plot with north at the top. It repeats the form's values, so screen readers skip it. */
export function PlotSketch({ inputs }) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();

  const canvas = getCanvasSize(width, fontScale);
  const { vertices, sideNames, diagonalIndexes, isToScale } = getPlotOutline(inputs);
  const sideTexts = sideNames.map((sideName) => formatSideLabel(inputs, sideName));
  const points = fitVertices(vertices, canvas);
  const diagonal = diagonalIndexes?.map((index) => points[index]);
  const diagonalText = formatSideLabel(inputs, 'diagonal');

  return (
    <View aria-hidden>
      <Svg
        width={canvas.width * fontScale}
        height={canvas.height * fontScale}
        viewBox={`0 0 ${canvas.width} ${canvas.height}`}
      >
        <Polygon
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={isToScale ? colors.resultCardOutline : 'none'}
          stroke={isToScale ? colors.onResultCard : colors.onResultCardSecondary}
          strokeWidth={BORDER_WIDTH.thick}
          strokeDasharray={isToScale ? undefined : '1 5'}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {diagonal && (
          <Line
            x1={diagonal[0].x}
            y1={diagonal[0].y}
            x2={diagonal[1].x}
            y2={diagonal[1].y}
            stroke={colors.accent}
            strokeWidth={BORDER_WIDTH.thick}
            strokeDasharray="5 4"
          />
        )}
      </Svg>
      {sideTexts.map((text, index) => (
        <SketchLabel
          key={sideNames[index]}
          text={text}
          frame={getSideLabelFrame(text, points[index], points[(index + 1) % points.length])}
        />
      ))}
      {diagonal && (
        <SketchLabel isDiagonal text={diagonalText} frame={getCenteredLabelFrame(diagonalText, ...diagonal)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { position: 'absolute', alignItems: 'center' },
  diagonalLabel: { borderRadius: RADIUS.badge, backgroundColor: colors.resultCard },
}));
