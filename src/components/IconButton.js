import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens.js';
import { AppIcon } from './AppIcon.js';
import { memoizeControl } from './memoizeControl.js';

/** label is read by screen readers; color is the name of a colour token. */
export const IconButton = memoizeControl(
  'onPress',
  function IconButton({ icon, label, color = 'text', isDisabled = false, onPress, style }) {
    return (
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, isDisabled && styles.disabled, style]}
      >
        <AppIcon name={icon} color={color} />
      </TouchableRipple>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});
