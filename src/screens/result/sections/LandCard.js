import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { RemovalSheet } from '../../../components/deed/RemovalSheet.js';
import { UnitStandardRow } from '../../../components/deed/UnitStandardRow.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { hasAllottees } from '../../../models/deed/categoryRules.js';
import { removeEntry } from '../../../models/deed/corrections/entryCorrections.js';
import { isPresent, listStandardNames } from '../../../models/deed/describeField.js';
import { SPACING } from '../../../theme/tokens.js';
import { AddEntryButton } from '../fields/AddEntryButton.js';
import { CardAction } from '../fields/CardAction.js';
import { FieldButton } from '../fields/FieldButton.js';
import { FieldRow } from '../fields/FieldRow.js';
import { FieldValue } from '../fields/FieldValue.js';
import { LabeledRow } from '../fields/LabeledRow.js';
import { ConvertAreaButton } from './ConvertAreaButton.js';
import { LandOverview } from './LandOverview.js';

/** The dags or the khatians of a row, each on its own line after its survey. */
function SurveyNumberRow({ label, surveyNumbers, listPath, isEditing }) {
  return (
    <LabeledRow label={label} hasPadding={false}>
      {surveyNumbers.map(({ surveyLabel, number }) => (
        <FieldButton key={number.fieldPath} field={number} style={styles.surveyNumber}>
          <FieldValue field={number} surveyLabel={surveyLabel} variant="section" />
        </FieldButton>
      ))}
      {(isEditing || surveyNumbers.length === 0) && <AddEntryButton listPath={listPath} isEditing={isEditing} />}
    </LabeledRow>
  );
}

/** One schedule row. */
export function LandCard({ rowIndex, isInitiallyExpanded, isEditing }) {
  const { t } = useTranslation();
  const { analysis, deed } = useDeed();
  const { openSheet } = useSheetStack();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const shouldShowValues = useDeferredValue(isExpanded);

  const land = deed.lands[rowIndex];
  const landPath = `lands.${rowIndex}`;
  const label = t('lands.row', { rowNumber: rowIndex + 1 });

  function requestRemoval() {
    openSheet(RemovalSheet, { description: label, nextTranscript: removeEntry(analysis.result.transcript, landPath) });
  }

  const overview = deed.lands.length > 1 && (
    <LandOverview land={land} label={label} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
  );
  if (overview && !shouldShowValues) return <Card isList>{overview}</Card>;

  return (
    <Card isList>
      {overview}
      {(hasAllottees(deed.deedCategory) || isPresent(land.allottee)) && <FieldRow field={land.allottee} />}
      <FieldRow field={land.mouza} />
      <FieldRow field={land.jlNo} />
      {['dags', 'khatians'].map((listName) => (
        <SurveyNumberRow
          key={listName}
          label={t(`fieldLabels.lands.${listName}.number`)}
          surveyNumbers={land[listName]}
          listPath={`${landPath}.${listName}`}
          isEditing={isEditing}
        />
      ))}
      {(isEditing || isPresent(land.landClass)) && <FieldRow field={land.landClass} />}
      <FieldRow field={land.dagArea} />
      <FieldRow field={land.transferredArea} />
      {listStandardNames([land.dagArea, land.transferredArea]).map((standardName) => (
        <UnitStandardRow key={standardName} standardName={standardName} />
      ))}
      {land.transferredArea.amountDecimal !== null && (
        <ConvertAreaButton label={t('lands.convert')} area={land.transferredArea} />
      )}
      {isEditing && (
        <CardAction
          icon="trash-can-outline"
          color="error"
          label={t('resultEditing.removeLand')}
          onPress={requestRemoval}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  surveyNumber: { justifyContent: 'center', paddingVertical: SPACING.sm },
});
