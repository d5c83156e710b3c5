import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice } from '../Notice.js';

/** Says why a value is uncertain. It is hidden while the keyboard is open, so that the input below it is in view. */
export function DoubtNotice({ doubtCode }) {
  const { t } = useTranslation();
  const isTyping = useKeyboardState((state) => state.isVisible);
  return isTyping ? null : <Notice message={t(`fieldSheet.doubts.${doubtCode}`)} />;
}
