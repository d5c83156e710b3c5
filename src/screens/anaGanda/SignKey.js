import { Touchable } from '../../components/Touchable.js';
import { createStylesHook, useColors } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS } from '../../theme/tokens.js';

/** One key of a SignKeyGrid. background is the name of a colour token. */
export function SignKey({ background = 'surface', ...touchableProps }) {
  const styles = useStyles();
  const colors = useColors();
  return <Touchable style={[styles.key, { backgroundColor: colors[background] }]} {...touchableProps} />;
}

const useStyles = createStylesHook((colors) => ({
  key: {
    // Five keys and their gaps fit in a row, and six do not.
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
  },
}));
