import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { isSameDay } from '../../models/history/isSameDay.js';
import { SPACING } from '../../theme/tokens.js';
import { HistoryRow } from './HistoryRow.js';

/** Each visible row finds its own day boundaries, so grouping costs nothing for the rows off screen. */
export const HistoryList = memo(function HistoryList({ entries, onRequestDelete }) {
  function renderRow({ item: entry, index }) {
    return (
      <HistoryRow
        entry={entry}
        isFirstOfDay={!isSameDay(entry, entries[index - 1])}
        isLastOfDay={!isSameDay(entry, entries[index + 1])}
        onRequestDelete={onRequestDelete}
      />
    );
  }

  return (
    <FlatList
      data={entries}
      renderItem={renderRow}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
