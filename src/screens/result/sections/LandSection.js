import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { ErrorText } from '../../../components/ErrorText.js';
import { Footnote } from '../../../components/Footnote.js';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { useStorageWrite } from '../../../hooks/useStorageWrite.js';
import { appendUncertainMark, formatDeedArea } from '../../../i18n/formatDeedValue.js';
import { addLand } from '../../../models/deed/corrections/entryCorrections.js';
import { CardAction } from '../fields/CardAction.js';
import { LabeledRow } from '../fields/LabeledRow.js';
import { ConvertAreaButton } from './ConvertAreaButton.js';
import { LandCard } from './LandCard.js';

const MAX_EXPANDED_ROW_COUNT = 2;

function hasSeveralSurveys({ dags }) {
  return new Set(dags.map((dag) => dag.surveyLabel)).size > 1;
}

function TotalAreaCard({ totalArea }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();

  return (
    <Card isList>
      <LabeledRow label={t('lands.total')}>
        <AppText variant="title" color={totalArea.isUncertain ? 'warning' : 'text'}>
          {appendUncertainMark(formatDeedArea(totalArea, decimals), totalArea.isUncertain)}
        </AppText>
      </LabeledRow>
      <ConvertAreaButton label={t('lands.convertTotal')} area={totalArea} />
    </Card>
  );
}

function AddLandCard() {
  const { t } = useTranslation();
  const { analysis, deed, saveTranscript } = useDeed();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();

  const appendLand = () => attemptWrite(() => saveTranscript(addLand(analysis.result.transcript)));

  return (
    <>
      <Card isList>
        {deed.lands.length === 0 && (
          <LabeledRow isStacked label={t('lands.allValues')}>
            <AppText color="secondaryText">{t('deedValues.absent')}</AppText>
          </LabeledRow>
        )}
        <CardAction icon="plus" label={t('resultEditing.add.lands')} onPress={appendLand} />
      </Card>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
    </>
  );
}

export function LandSection({ isEditing }) {
  const { t } = useTranslation();
  const { lands, totalArea } = useDeed().deed;

  return (
    <>
      <SectionHeader title={t('lands.title')} hint={t('lands.hint')} />
      {lands.map((land, rowIndex) => (
        <LandCard
          key={rowIndex}
          rowIndex={rowIndex}
          isInitiallyExpanded={isEditing || lands.length <= MAX_EXPANDED_ROW_COUNT}
          isEditing={isEditing}
        />
      ))}
      {(isEditing || lands.length === 0) && <AddLandCard />}
      {lands.length > 1 && totalArea && <TotalAreaCard totalArea={totalArea} />}
      {lands.some(hasSeveralSurveys) && <Footnote text={t('lands.surveyNote')} />}
    </>
  );
}
