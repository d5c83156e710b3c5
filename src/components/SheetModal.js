import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const InnerSheetRefContext = createContext(null);

/**
 * The modal window of a sheet. Inside another SheetModal it shares that one's window and takes over its back button.
 * Sheets that follow each other need this, because iOS may refuse to present a modal while it dismisses another.
 */
export function SheetModal({ onClose, children }) {
  const isMotionReduced = useReducedMotion();
  const outerRef = useContext(InnerSheetRefContext);
  const innerSheetRef = useRef(null);
  useImperativeHandle(outerRef, () => ({ onClose }), [onClose]);

  function requestClose() {
    if (innerSheetRef.current) innerSheetRef.current.onClose();
    else onClose();
  }

  if (outerRef) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={requestClose}
    >
      <InnerSheetRefContext value={innerSheetRef}>{children}</InnerSheetRefContext>
    </Modal>
  );
}
