import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { formatMarkedFieldValue } from '../../../i18n/formatDeedValue.js';
import { formatFieldLabel, formatFullFieldLabel } from '../../../i18n/formatFieldLabel.js';
import { removeRepetitions } from '../../../models/deed/corrections/repetitions.js';
import { isPresent } from '../../../models/deed/describeField.js';
import { getAtPath, getParentPath } from '../../../models/deed/fieldPaths.js';
import { ExpandableCard } from '../fields/ExpandableCard.js';
import { FieldRow } from '../fields/FieldRow.js';
import { PriorDeedSection } from './PriorDeedSection.js';

const INITIAL_FIELD_COUNT = 4;
const INITIAL_MINOR_FIELD_COUNT = 2;

/** A share or an address is labelled with the name of its party. */
function formatDetailLabel(deed, { fieldPath }) {
  const partyName = getAtPath(deed, `${getParentPath(fieldPath)}.name`);
  if (!partyName) return formatFullFieldLabel(deed, fieldPath);
  return `${formatFieldLabel(deed, fieldPath)} · ${formatMarkedFieldValue(partyName)}`;
}

function DetailSection({ title, fields, initialCount = INITIAL_FIELD_COUNT, variant }) {
  const { deed } = useDeed();

  if (fields.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ExpandableCard initialCount={initialCount}>
        {removeRepetitions(fields).map((field) => (
          <FieldRow
            key={field.fieldPath}
            field={field}
            label={formatDetailLabel(deed, field)}
            isStacked
            variant={variant}
          />
        ))}
      </ExpandableCard>
    </>
  );
}

/** Shares, boundaries, prior deeds and minor values. Those that the deed lacks appear only while editing. */
export function DetailSections({ isEditing }) {
  const { t } = useTranslation();
  const { deed } = useDeed();

  const selectVisibleFields = (fields) => (isEditing ? fields : fields.filter(isPresent));
  const parties = [...deed.donors, ...deed.recipients];
  const shares = parties.map((party) => party.share);
  const boundaries = deed.lands.map((land) => land.boundaries);
  const otherFields = [
    deed.registryOffice,
    deed.attorney,
    deed.statedTotalArea,
    ...deed.lands.flatMap(({ district, upazila }) => [district, upazila]),
    ...parties.map((party) => party.address),
    deed.statedSheetCount,
  ];

  return (
    <>
      <DetailSection title={t('result.shares')} fields={selectVisibleFields(shares)} />
      <DetailSection variant="body" title={t('result.boundaries')} fields={selectVisibleFields(boundaries)} />
      <PriorDeedSection />
      <DetailSection
        initialCount={INITIAL_MINOR_FIELD_COUNT}
        title={t('result.otherDetails')}
        fields={selectVisibleFields(otherFields)}
      />
    </>
  );
}
