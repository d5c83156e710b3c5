import { useWindowDimensions } from 'react-native';
import { Touchable } from '../../components/Touchable.js';
import { createStylesHook, useColors } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS } from '../../theme/tokens.js';

// The width of the widest sign, ৷৷৶, which would read as another value if it wrapped.
const MIN_KEY_WIDTH = 48;

/** One key of a SignKeyGrid. background is the name of a colour token. */
export function SignKey({ background = 'surface', ...touchableProps }) {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  const keyStyle = { minWidth: MIN_KEY_WIDTH * fontScale, backgroundColor: colors[background] };
  return <Touchable style={[styles.key, keyStyle]} {...touchableProps} />;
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
