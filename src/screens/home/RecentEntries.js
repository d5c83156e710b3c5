import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { HistoryEntryButton } from '../../components/HistoryEntryButton.js';
import { IconTile } from '../../components/IconTile.js';
import { Notice } from '../../components/Notice.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useHistoryEntries } from '../../hooks/useHistoryEntries.js';
import { useServices } from '../../hooks/useServices.js';
import { ROUTES } from '../../routes/routeNames.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';

const RECENT_ENTRY_COUNT = 3;

const RecentEntryList = memo(function RecentEntryList({ entries }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { historyRepository } = useServices();
  const recentEntries = entries.slice(0, RECENT_ENTRY_COUNT);

  if (historyRepository.isNewerVersion) {
    return <Notice title={t('history.newerVersionTitle')} message={t('history.newerVersionMessage')} />;
  }

  if (recentEntries.length === 0) {
    return (
      <Card>
        <View style={styles.emptyState}>
          <IconTile icon="folder-open-outline" tone="neutral" size="lg" />
          <AppText variant="section" isCentered>
            {t('history.emptyTitle')}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {t('home.emptyHint')}
          </AppText>
        </View>
      </Card>
    );
  }

  return (
    <Card isList>
      {recentEntries.map((entry) => (
        <HistoryEntryButton key={entry.id} entry={entry} shouldShowDate>
          <AppIcon name="chevron-right" color="secondaryText" />
        </HistoryEntryButton>
      ))}
    </Card>
  );
});

export function RecentEntries() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  // Records change while another screen covers this one, so that screen renders first.
  const entries = useDeferredValue(useHistoryEntries());

  return (
    <>
      <SectionHeader title={t('home.recentTitle')}>
        <Button
          variant="outlined"
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate(ROUTES.history)}
          style={styles.historyButton}
        />
      </SectionHeader>
      <RecentEntryList entries={entries} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  emptyState: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  historyButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
}));
