import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { HistoryEntryButton } from '../../components/HistoryEntryButton.js';
import { IconButton } from '../../components/IconButton.js';
import { useSettings } from '../../hooks/useSettings.js';
import { describeEntry } from '../../i18n/describeEntry.js';
import { formatRelativeDate } from '../../i18n/formatDate.js';
import { ROUTES } from '../../routes/routeNames.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';

const RETRYABLE_STATUSES = ['draft', 'failed'];

function DeleteAction() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <AppIcon name="trash-can-outline" color="onError" />
      <AppText variant="captionStrong" color="onError">
        {t('common.delete')}
      </AppText>
    </View>
  );
}

const renderDeleteAction = () => <DeleteAction />;

export const HistoryRow = memo(function HistoryRow({ entry, isFirstOfDay, isLastOfDay, onRequestDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { decimals } = useSettings();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  const isRetryable = RETRYABLE_STATUSES.includes(entry.overview.status) && entry.overview.pageCount > 0;

  function confirmSwipe() {
    swipeableRef.current.close();
    onRequestDelete(entry);
  }

  return (
    <>
      {isFirstOfDay && (
        <AppText role="heading" variant="captionStrong" color="secondaryText" style={styles.day}>
          {entry.createdAt === '' ? t('history.unknownDate') : formatRelativeDate(entry.createdAt)}
        </AppText>
      )}
      <View style={[styles.frame, isFirstOfDay && styles.firstFrame, isLastOfDay && styles.lastFrame]}>
        <Swipeable
          ref={swipeableRef}
          overshootRight={false}
          renderRightActions={renderDeleteAction}
          onSwipeableOpenStartDrag={() => setIsSwiping(true)}
          onSwipeableOpen={confirmSwipe}
          onSwipeableWillClose={() => setIsSwiping(false)}
          childrenContainerStyle={styles.content}
        >
          <View style={styles.row}>
            <HistoryEntryButton entry={entry} isDisabled={isSwiping} style={styles.entryButton} />
            <IconButton
              icon="trash-can-outline"
              color="secondaryText"
              label={t('history.deleteEntry', { title: describeEntry(entry, decimals).title })}
              onPress={() => onRequestDelete(entry)}
            />
          </View>
          {isRetryable && (
            <Button
              variant="text"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => navigation.navigate(ROUTES.processing, { analysisId: entry.id })}
              style={styles.retryButton}
            />
          )}
        </Swipeable>
      </View>
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  day: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  frame: { overflow: 'hidden', borderWidth: BORDER_WIDTH.thin, borderTopWidth: 0, borderColor: colors.outline },
  firstFrame: {
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastFrame: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  content: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  entryButton: { flex: 1, paddingLeft: SPACING.lg },
  retryButton: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    backgroundColor: colors.primaryContainer,
  },
  deleteAction: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.error,
  },
}));
