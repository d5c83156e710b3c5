import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { Modal, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../theme/themeHooks.js';
import { DeferredContent } from './DeferredContent.js';

const InnerSheetRefContext = createContext(null);

/**
 * The modal window of a sheet. Inside another SheetModal it shares that one's window and takes over its back button.
 * Sheets that follow each other need this, because iOS may refuse to present a modal while it dismisses another.
 */
export function SheetModal({ onClose, children }) {
  const styles = useStyles();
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
      <View style={styles.backdrop}>
        <InnerSheetRefContext value={innerSheetRef}>
          <DeferredContent>{children}</DeferredContent>
        </InnerSheetRefContext>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
