import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/themeHooks.js';
import { MAX_TITLE_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { IconButton } from './IconButton.js';
import { SheetModal } from './SheetModal.js';
import { SheetScrollView } from './SheetScrollView.js';

const MAX_SHEET_WIDTH = 560;

/**
 * A modal sheet that is open while it is mounted. Its content scrolls, and footer stays above the keyboard. It covers
 * the snackbar and any screen pushed later, so show errors inside it and close it before navigating.
 * anchorRef is the ref of a view in children, such as a field with its error, that is kept in view.
 */
export function BottomSheet({ title, badge, footer, anchorRef, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <SheetModal onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <View style={styles.titleRow}>
              <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={styles.title}>
                {title}
              </AppText>
              {badge}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <SheetScrollView anchorRef={anchorRef}>{children}</SheetScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </SheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  dismissArea: { flexGrow: 1, minHeight: SPACING.xl },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADIUS.resultCard,
    borderTopRightRadius: RADIUS.resultCard,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
  titleRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
}));
