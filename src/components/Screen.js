import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/themeHooks.js';
import { BORDER_WIDTH, CARET_CLEARANCE, SPACING } from '../theme/tokens.js';
import { DeferredContent } from './DeferredContent.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';

/**
 * Owns the safe area, the keyboard and scrolling. header stays above the content, and footer stays above the keyboard.
 * A screen that brings its own virtualised list sets isScrollable to false, and the list ends above the keyboard.
 */
export function Screen({ header, footer, isScrollable = true, onScroll, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      <DeferredContent placeholder={<View style={styles.body} />}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            style={styles.body}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={styles.body}>
            {children}
          </KeyboardAvoidingView>
        )}
      </DeferredContent>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.footerContent} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
          <DoubleTapGuard />
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { borderTopWidth: BORDER_WIDTH.thin, borderTopColor: colors.outline, backgroundColor: colors.surface },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
