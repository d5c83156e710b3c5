import { useWindowDimensions, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';

export function ToolbarButton({ icon, label, isDisabled = false, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { paddingHorizontal: SPACING.xs * fontScale }, isDisabled && styles.disabled]}
    >
      <AppIcon name={icon} color="primary" />
      <AppText variant="small">{label}</AppText>
    </Touchable>
  );
}

export function Toolbar({ children }) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  disabled: { opacity: 0.4 },
}));
