import { useKeyboardState } from 'react-native-keyboard-controller';

export function useIsKeyboardVisible() {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
