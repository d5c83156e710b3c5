import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { formatFieldValue } from '../../../i18n/formatDeedValue.js';
import { getCertainCategory } from '../../../models/deed/categoryRules.js';
import { hasText } from '../../../models/deed/describeField.js';
import { SPACING } from '../../../theme/tokens.js';
import { AddEntryButton } from '../fields/AddEntryButton.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';
import { FieldButton } from '../fields/FieldButton.js';
import { FieldValue } from '../fields/FieldValue.js';

const INITIAL_PARTY_COUNT = 3;

/** The name and the relation are separate touch targets, whose texts meet in the middle of the row. */
function PartyRow({ party: { name, relation } }) {
  const { t } = useTranslation();
  const isOnOtherPage = relation.pageNumber !== name.pageNumber;

  return (
    <View>
      <FieldButton field={name} style={styles.name}>
        <FieldValue field={name} variant="section" />
      </FieldButton>
      <FieldButton field={relation} style={styles.relation}>
        {hasText(relation) ? (
          <FieldValue field={relation} variant="body" color="secondaryText" shouldShowPage={isOnOtherPage} />
        ) : (
          <AppText color={relation.isUncertain ? 'warning' : 'secondaryText'}>
            {t('result.unreadRelation', { status: formatFieldValue(relation) })}
          </AppText>
        )}
      </FieldButton>
    </View>
  );
}

/** @param {'donors' | 'recipients'} props.listPath */
export function PartySection({ listPath, isEditing }) {
  const { t } = useTranslation();
  const { deed } = useDeed();

  const parties = deed[listPath];
  const hasAddButton = isEditing || parties.length === 0;

  return (
    <>
      <SectionHeader
        title={t(`deedCategories.${getCertainCategory(deed)}.${listPath}`)}
        hint={parties.length > 1 && t('result.partyCount', { partyCount: parties.length })}
      />
      <ExpandableCard
        initialCount={isEditing ? parties.length : INITIAL_PARTY_COUNT}
        rowKind="people"
        footer={hasAddButton && <AddEntryButton listPath={listPath} isEditing={isEditing} />}
      >
        {parties.map((party) => (
          <PartyRow key={party.name.fieldPath} party={party} />
        ))}
      </ExpandableCard>
    </>
  );
}

const styles = StyleSheet.create({
  name: { justifyContent: 'flex-end', paddingTop: SPACING.md },
  relation: { paddingBottom: SPACING.md },
});
