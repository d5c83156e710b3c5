import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { UnitStandardRow } from '../../components/deed/UnitStandardRow.js';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useDeed } from '../../hooks/useDeed.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useTextExport } from '../../hooks/useTextExport.js';
import { describeClaimCheck } from '../../i18n/describeClaimCheck.js';
import { describeFinding } from '../../i18n/describeFinding.js';
import { formatClaimCheckText } from '../../i18n/formatClaimCheckText.js';
import { checkClaim } from '../../models/claim/checkClaim.js';
import { BuyerChecklist } from './BuyerChecklist.js';
import { ClaimItemRow } from './ClaimItemRow.js';
import { VerdictCard } from './VerdictCard.js';

/** A claim can match a deed that has problems of its own, so they are repeated here. It leads back to Result. */
function FindingsNotice({ findings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice title={t('findingSheet.listTitle')} onPress={() => navigation.goBack()}>
      {findings.map((finding) => (
        <AppText key={finding.code}>{`• ${describeFinding(finding).title}`}</AppText>
      ))}
    </Notice>
  );
}

/** Compares the saved claim with the deed as it stands, so it follows each correction. */
export function ClaimOutcome({ claim, onEdit }) {
  const { t } = useTranslation();
  const { analysis, deed, title } = useDeed();
  const { decimals } = useSettings();
  const { shareText } = useTextExport();

  const { result, unitStandards } = analysis;
  const claimCheck = checkClaim(claim, result.transcript, unitStandards);
  const { verdict, items } = describeClaimCheck(claimCheck, { claim, unitStandards }, decimals);
  const standardNames = claimCheck.items.flatMap((item) => item.standardNames ?? []);
  const isMatch = verdict.outcome === 'matches';
  const findingsNotice = deed.findings.length > 0 && <FindingsNotice findings={deed.findings} />;

  const shareOutcome = () => shareText(formatClaimCheckText({ verdict, items }, { deed, title }));

  const footer = (
    <ButtonRow>
      <Button variant="outlined" label={t('claim.edit')} onPress={onEdit} />
      <Button icon="share-variant-outline" label={t('common.share')} onPress={shareOutcome} />
    </ButtonRow>
  );

  return (
    <Screen header={<ScreenHeader title={t('claim.title')} />} footer={footer}>
      <VerdictCard verdict={verdict} />
      {isMatch && findingsNotice}
      <Card isList>
        {items.map((item, index) => (
          <ClaimItemRow key={item.name} item={item} shouldShowReason={isMatch || index > 0} />
        ))}
        {standardNames.map((standardName) => (
          <UnitStandardRow key={standardName} standardName={standardName} />
        ))}
      </Card>
      {!isMatch && findingsNotice}
      <BuyerChecklist />
      <Footnote text={t('claim.disclaimer')} />
    </Screen>
  );
}
