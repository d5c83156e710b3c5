import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { BottomSheet } from '../../../components/BottomSheet.js';
import { Card } from '../../../components/Card.js';
import { ActionText } from '../../../components/deed/ActionText.js';
import { UnitStandardRow } from '../../../components/deed/UnitStandardRow.js';
import { Notice } from '../../../components/Notice.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { describeFinding, listFindingObservations } from '../../../i18n/describeFinding.js';
import { removeRepetitions } from '../../../models/deed/corrections/repetitions.js';
import { listStandardNames } from '../../../models/deed/describeField.js';
import { FieldListCard } from '../fields/FieldListCard.js';
import { AddPagesRow } from './AddPagesRow.js';
import { ResolvedSheet } from './ResolvedSheet.js';

const MISSING_PAGE_CODES = ['schedule_missing', 'pages_missing'];

function TitledText({ title, text }) {
  return (
    <View>
      <AppText variant="captionStrong" role="heading" color="secondaryText">
        {title}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

/** Says what was seen, why it matters and what to do, and leads to the values behind the finding. */
export function FindingSheet({ code, onClose }) {
  const { t } = useTranslation();
  const { analysis, deed } = useDeed();
  const { decimals } = useSettings();

  const finding = deed.findings.find((candidate) => candidate.code === code);
  if (!finding) return <ResolvedSheet title={t('findingSheet.resolvedTitle')} onClose={onClose} />;

  const { title, importance, action } = describeFinding(finding);
  const { unitStandards } = analysis;
  const observations = listFindingObservations(finding, { deed, unitStandards, decimalPlaceCount: decimals });
  const fields = removeRepetitions(finding.occurrences.flatMap((occurrence) => occurrence.fields));

  return (
    <BottomSheet title={title} onClose={onClose}>
      <TitledText title={t('findingSheet.observation')} text={observations.join('\n')} />
      <TitledText title={t('findingSheet.importance')} text={importance} />
      <Notice icon="hand-pointing-right">
        <ActionText text={action} />
      </Notice>
      {finding.isUncertain && (
        <AppText variant="caption" color="secondaryText">
          {t('findingSheet.uncertain')}
        </AppText>
      )}
      {fields.length > 0 && <FieldListCard fields={fields} />}
      {listStandardNames(fields).map((standardName) => (
        <Card key={standardName} isList>
          <UnitStandardRow standardName={standardName} />
        </Card>
      ))}
      {MISSING_PAGE_CODES.includes(code) && (
        <Card isList>
          <AddPagesRow shouldSendPdf={finding.occurrences[0].shouldSendPdf} onLeave={onClose} />
        </Card>
      )}
    </BottomSheet>
  );
}
