import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup.js';
import { NoMatchView } from '../../components/NoMatchView.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SearchField } from '../../components/SearchField.js';
import { useHistoryEntries } from '../../hooks/useHistoryEntries.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { HISTORY_FILTERS, searchEntries } from '../../models/history/historySearch.js';
import { SPACING } from '../../theme/tokens.js';
import { DeleteEntrySheet } from './DeleteEntrySheet.js';
import { EmptyHistory } from './EmptyHistory.js';
import { HistoryList } from './HistoryList.js';

export function HistoryScreen() {
  const { t } = useTranslation();
  const entries = useHistoryEntries();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [entryToDelete, setEntryToDelete] = useState(null);

  const matches = useMemo(() => searchEntries(entries, { filter, query }), [entries, filter, query]);
  // The field and the chips answer at once, and the rows follow in an interruptible render.
  const listedEntries = useDeferredValue(matches);
  const filterOptions = HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }));
  // Above the keyboard the chips give their space to the matches, unless a filter is hiding some of those.
  const shouldShowFilters = !isKeyboardVisible || filter !== 'all';

  function showAllEntries() {
    setQuery('');
    setFilter('all');
  }

  if (entries.length === 0) return <EmptyHistory />;

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('history.title')} />}>
      <View style={styles.controls}>
        <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
        {shouldShowFilters && (
          <ChipGroup
            isScrollable
            label={t('history.filterLabel')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        )}
      </View>
      {listedEntries.length > 0 ? (
        <HistoryList entries={listedEntries} onRequestDelete={setEntryToDelete} />
      ) : (
        <NoMatchView
          title={t('history.noMatchTitle')}
          message={query === '' ? t('history.noneOfKindMessage') : t('history.noMatchMessage')}
          actionLabel={t('history.showAll')}
          onPress={showAllEntries}
        />
      )}
      {entryToDelete && <DeleteEntrySheet entry={entryToDelete} onClose={() => setEntryToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
