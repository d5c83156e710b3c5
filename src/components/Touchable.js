import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens.js';

/** A pressable area of at least the minimum touch height that dims while it is pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});
