import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { formatFieldValue } from '../../../i18n/formatDeedValue.js';
import { getCertainCategory } from '../../../models/deed/categoryRules.js';
import { hasText } from '../../../models/deed/describeField.js';
import { SPACING } from '../../../theme/tokens.js';
import { AddEntryButton } from '../fields/AddEntryButton.js';
import { FieldButton } from '../fields/FieldButton.js';
import { FieldValue } from '../fields/FieldValue.js';
import { useCollapsedRows } from '../fields/useCollapsedRows.js';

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
function PartyGroup({ listPath, isEditing }) {
  const { t } = useTranslation();
  const { deed } = useDeed();
  const parties = deed[listPath];
  const rows = useCollapsedRows(
    parties.map((party) => <PartyRow key={party.name.fieldPath} party={party} />),
    isEditing ? parties.length : INITIAL_PARTY_COUNT,
    'people',
  );

  return (
    <View>
      <View style={[styles.heading, parties.length > 0 && styles.overlappedHeading]}>
        <AppText variant="captionStrong" role="heading" color="primary" style={styles.role}>
          {t(`deedCategories.${getCertainCategory(deed)}.${listPath}`)}
        </AppText>
        {parties.length > 1 && (
          <AppText variant="captionStrong" color="primary">
            {t('result.partyCount', { partyCount: parties.length })}
          </AppText>
        )}
      </View>
      {rows}
      {(isEditing || parties.length === 0) && <AddEntryButton listPath={listPath} isEditing={isEditing} />}
    </View>
  );
}

export function PartySection({ isEditing }) {
  return (
    <Card isList>
      <PartyGroup listPath="donors" isEditing={isEditing} />
      <PartyGroup listPath="recipients" isEditing={isEditing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md },
  // The heading lies in the padding that makes the first name a full touch target.
  overlappedHeading: { marginBottom: -SPACING.xl },
  role: { flex: 1 },
  name: { paddingTop: SPACING.xl },
  relation: { paddingBottom: SPACING.md },
});
