import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { RADIUS, SPACING } from '../theme/tokens.js';
import { DeferredContent } from './DeferredContent.js';

const FOOTER_CLEARANCE = 80;

const SnackbarContext = createContext(null);

/** Returns showSnackbar(text). */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }) {
  const { fontScale } = useWindowDimensions();
  const [message, setMessage] = useState(null);

  const showSnackbar = useCallback((text) => {
    // A new key restarts the snackbar's timer.
    setMessage((previousMessage) => ({ text, key: (previousMessage?.key ?? 0) + 1 }));
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <DeferredContent>
          <KeyboardStickyView style={[styles.overlay, { bottom: FOOTER_CLEARANCE * Math.max(fontScale, 1) }]}>
            <Snackbar
              key={message.key}
              visible
              duration={Snackbar.DURATION_SHORT}
              onDismiss={() => setMessage(null)}
              style={styles.snackbar}
            >
              {message.text}
            </Snackbar>
          </KeyboardStickyView>
        </DeferredContent>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.field },
});
