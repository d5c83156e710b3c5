import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup.js';
import { TermSheet } from '../../components/deed/TermSheet.js';
import { NoMatchView } from '../../components/NoMatchView.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SearchField } from '../../components/SearchField.js';
import { GLOSSARY_TOPICS } from '../../models/glossary/glossary.js';
import { searchGlossary } from '../../models/glossary/searchGlossary.js';
import { SPACING } from '../../theme/tokens.js';
import { GlossaryList } from './GlossaryList.js';

// A query and a topic replace each other, so that a forgotten topic never hides the word that is searched for.
const NO_FILTER = { query: '', topic: 'all' };

function listEntries({ query, topic }) {
  return searchGlossary(query).filter((entry) => topic === 'all' || entry.topic === topic);
}

export function GlossaryScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedTerm, setSelectedTerm] = useState(null);

  // The field and the chips answer at once, and the search follows in an interruptible render.
  const listedFilter = useDeferredValue(filter);
  const entries = useMemo(() => listEntries(listedFilter), [listedFilter]);
  const topicOptions = ['all', ...GLOSSARY_TOPICS].map((value) => ({ value, label: t(`glossary.topics.${value}`) }));

  return (
    <Screen header={<ScreenHeader title={t('glossary.title')} />} isScrollable={false}>
      <View style={styles.controls}>
        <SearchField
          label={t('glossary.search')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...NO_FILTER, query })}
        />
        {filter.query === '' && (
          <ChipGroup
            isScrollable
            label={t('glossary.topicLabel')}
            options={topicOptions}
            value={filter.topic}
            onChange={(topic) => setFilter({ ...NO_FILTER, topic })}
          />
        )}
      </View>
      {entries.length > 0 ? (
        <GlossaryList entries={entries} onSelectTerm={setSelectedTerm} />
      ) : (
        <NoMatchView
          title={t('glossary.noMatchTitle')}
          message={t('glossary.noMatchMessage')}
          actionLabel={t('glossary.showAll')}
          onPress={() => setFilter(NO_FILTER)}
        />
      )}
      {selectedTerm && <TermSheet term={selectedTerm} onClose={() => setSelectedTerm(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
