import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Footnote } from '../../components/Footnote.js';
import { Touchable } from '../../components/Touchable.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';

const getTerm = (entry) => entry.term;

const GlossaryRow = memo(function GlossaryRow({ entry: { term, meaningBn }, onSelectTerm }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onSelectTerm(term)} style={styles.row}>
      <AppText variant="section" color="primary">
        {term}
      </AppText>
      <AppText>{meaningBn}</AppText>
    </Touchable>
  );
});

export const GlossaryList = memo(function GlossaryList({ entries, onSelectTerm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);

  // The best match is first, so new entries start at the top.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [entries]);

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={getTerm}
      renderItem={({ item: entry }) => <GlossaryRow entry={entry} onSelectTerm={onSelectTerm} />}
      ListFooterComponent={<Footnote text={t('glossary.disclaimer')} />}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  row: {
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
