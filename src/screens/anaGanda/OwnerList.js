import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ConfirmDeleteSheet } from '../../components/ConfirmDeleteSheet.js';
import { getOwnerName } from '../../i18n/calculations/createShareReport.js';
import { appendOwnerForm, hasOwnerText } from '../../models/shares/ownerForms.js';
import { OwnerFields } from './OwnerFields.js';

/** The owners of one holding. onUpdate receives a function from the previous OwnerForms to the next. */
export function OwnerList({ ownerForms, wholeDecimal, onUpdate }) {
  const { t } = useTranslation();
  const [ownerToRemove, setOwnerToRemove] = useState(null);

  const updateOwner = useCallback(
    (key, getChanges) =>
      onUpdate((forms) => forms.map((form) => (form.key === key ? { ...form, ...getChanges(form) } : form))),
    [onUpdate],
  );
  const removeOwner = useCallback(
    ({ key }) => onUpdate((forms) => forms.filter((form) => form.key !== key)),
    [onUpdate],
  );
  const requestRemoval = useCallback(
    (ownerForm) => (hasOwnerText(ownerForm) ? setOwnerToRemove(ownerForm) : removeOwner(ownerForm)),
    [removeOwner],
  );

  return (
    <>
      {ownerForms.map((ownerForm, index) => (
        <OwnerFields
          key={ownerForm.key}
          ownerForm={ownerForm}
          index={index}
          wholeDecimal={wholeDecimal}
          onUpdate={updateOwner}
          onRemove={requestRemoval}
        />
      ))}
      <Button variant="outlined" icon="plus" label={t('shares.owners.add')} onPress={() => onUpdate(appendOwnerForm)} />
      {ownerToRemove && (
        <ConfirmDeleteSheet
          title={t('shares.owners.removeTitle')}
          message={t('shares.owners.removeMessage', {
            name: getOwnerName(ownerToRemove.name, ownerForms.indexOf(ownerToRemove)),
          })}
          onConfirm={() => removeOwner(ownerToRemove)}
          onClose={() => setOwnerToRemove(null)}
        />
      )}
    </>
  );
}
