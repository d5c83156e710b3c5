import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../theme/themeHooks.js';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { memoizeControl } from './memoizeControl.js';

const COLOR_NAMES_BY_VARIANT = {
  primary: { label: 'onPrimary', background: 'primary', border: 'primary' },
  outlined: { label: 'primary', background: 'surface', border: 'fieldOutline' },
  text: { label: 'primary' },
  destructive: { label: 'onError', background: 'error', border: 'error' },
  destructiveText: { label: 'error' },
};
const DISABLED_COLOR_NAMES = { label: 'secondaryText', background: 'neutralContainer', border: 'neutralContainer' };

// Paper's Button truncates its label to one line, which loses words at large font scales.
export const Button = memoizeControl(
  'onPress',
  function Button({ label, icon, variant = 'primary', isDisabled = false, onPress, style }) {
    const colors = useColors();
    const colorNames = isDisabled ? DISABLED_COLOR_NAMES : COLOR_NAMES_BY_VARIANT[variant];
    const colorStyle = {
      backgroundColor: colors[colorNames.background],
      borderColor: colors[colorNames.border] ?? 'transparent',
    };

    return (
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, colorStyle, style]}
      >
        <View style={styles.content}>
          {icon && <AppIcon name={icon} color={colorNames.label} />}
          <AppText variant="bodyStrong" color={colorNames.label} isCentered style={styles.label}>
            {label}
          </AppText>
        </View>
      </TouchableRipple>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
