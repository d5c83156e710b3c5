import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SearchField } from '../../components/SearchField.js';
import { useHistoryEntries } from '../../hooks/useHistoryEntries.js';
import { HISTORY_FILTERS, searchEntries } from '../../models/history/historySearch.js';
import { SPACING } from '../../theme/tokens.js';
import { DeleteEntrySheet } from './DeleteEntrySheet.js';
import { EmptyHistory } from './EmptyHistory.js';
import { HistoryList } from './HistoryList.js';

export function HistoryScreen() {
  const { t } = useTranslation();
  const entries = useHistoryEntries();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [entryToDelete, setEntryToDelete] = useState(null);

  const matches = useMemo(() => searchEntries(entries, { filter, query }), [entries, filter, query]);
  // The field and the chips answer at once, and the rows follow in an interruptible render.
  const listedEntries = useDeferredValue(matches);
  const filterOptions = HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }));

  function showAllEntries() {
    setQuery('');
    setFilter('all');
  }

  if (entries.length === 0) return <EmptyHistory />;

  return (
    <Screen
      isScrollable={listedEntries.length === 0}
      header={
        <>
          <ScreenHeader title={t('history.title')} />
          <View style={styles.controls}>
            <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
            <ChipGroup
              isScrollable
              label={t('history.filterLabel')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </View>
        </>
      }
    >
      {listedEntries.length > 0 ? (
        <HistoryList entries={listedEntries} onRequestDelete={setEntryToDelete} />
      ) : (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('history.noMatchTitle')}
          message={query === '' ? t('history.noneOfKindMessage') : t('history.noMatchMessage')}
        >
          <Button variant="outlined" label={t('history.showAll')} onPress={showAllEntries} />
        </EmptyState>
      )}
      {entryToDelete && <DeleteEntrySheet entry={entryToDelete} onClose={() => setEntryToDelete(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
