import { memo } from 'react';
import { View } from 'react-native';
import { listAnaCoverage } from '../../models/shares/shareUnits.js';
import { createStylesHook } from '../../theme/themeHooks.js';

const COLUMN_COUNT = 4;
const CELL_SIZE = 22;
const CELL_MARGIN = 1.5;
// One spare point keeps pixel rounding from wrapping the fourth cell.
const GRID_WIDTH = COLUMN_COUNT * (CELL_SIZE + 2 * CELL_MARGIN) + 1;

const AnaCell = memo(function AnaCell({ coverage }) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <View style={[styles.fill, { width: coverage * CELL_SIZE }]} />
    </View>
  );
});

/** Sixteen cells, one for each ana, filled as far as the share reaches. */
export function AnaGrid({ shareFraction }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.grid}>
      {listAnaCoverage(shareFraction).map((coverage, index) => (
        <AnaCell key={index} coverage={coverage} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { width: GRID_WIDTH, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: CELL_SIZE,
    margin: CELL_MARGIN,
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colors.resultCardOutline,
  },
  fill: { height: CELL_SIZE, backgroundColor: colors.accent },
}));
