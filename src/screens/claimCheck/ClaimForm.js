import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { NEXT_FIELD_PROPS, NumberField } from '../../components/calculator/NumberField.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Footnote } from '../../components/Footnote.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { TextField } from '../../components/TextField.js';
import { useDeed } from '../../hooks/useDeed.js';
import { useServices } from '../../hooks/useServices.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';
import { isClaimCheckable, isClaimEmpty, validateClaim } from '../../models/claim/parseClaim.js';
import { AreaUnitChips, SurveyChips } from './ClaimChips.js';

// A number can hold a slash or a comma, which the numeric keypads lack.
const NUMBER_KEYBOARD_TYPE = 'numbers-and-punctuation';

/** Saves the claim and calls onSubmit. Leaving the screen saves what was typed, complete or not. */
export function ClaimForm({ savedClaim, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { historyRepository } = useServices();
  const { analysis } = useDeed();
  const showSnackbar = useSnackbar();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const [claim, setClaim] = useState(savedClaim);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const errorCodes = hasSubmitted ? validateClaim(claim) : {};
  const [invalidFieldName] = Object.keys(errorCodes);

  const changeClaim = useCallback((changes) => setClaim((currentClaim) => ({ ...currentClaim, ...changes })), []);
  const saveClaim = () => attemptWrite(() => historyRepository.updateAnalysis(analysis.id, { claim }));

  function submitClaim() {
    setHasSubmitted(true);
    if (isClaimCheckable(claim) && saveClaim()) onSubmit();
  }

  const saveChangedClaim = useEffectEvent(() => {
    if (claim !== savedClaim && !saveClaim()) showSnackbar(t('storageErrors.write_failed'));
  });
  useEffect(() => navigation.addListener('beforeRemove', () => saveChangedClaim()), [navigation]);

  function getFieldProps(name) {
    return {
      label: t(`claim.fields.${name}`),
      value: claim[name],
      errorMessage: errorCodes[name] && t(`claim.errors.${errorCodes[name]}`),
      onChangeText: (text) => changeClaim({ [name]: text }),
    };
  }

  const footer = (
    <>
      {hasSubmitted && isClaimEmpty(claim) && <ErrorText message={t('claim.errors.empty')} />}
      {invalidFieldName && (
        <ErrorText message={t('claim.errors.invalid', { label: t(`claim.fields.${invalidFieldName}`) })} />
      )}
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
      <Button label={t('claim.compare')} onPress={submitClaim} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('claim.title')} />} footer={footer}>
      <AppText>{t('claim.introduction')}</AppText>
      <Footnote text={t('claim.listHint')} />
      <TextField {...NEXT_FIELD_PROPS} {...getFieldProps('sellerName')} />
      <TextField {...NEXT_FIELD_PROPS} {...getFieldProps('mouza')} />
      <TextField {...NEXT_FIELD_PROPS} {...getFieldProps('dagNumber')} keyboardType={NUMBER_KEYBOARD_TYPE} />
      <TextField {...NEXT_FIELD_PROPS} {...getFieldProps('khatianNumber')} keyboardType={NUMBER_KEYBOARD_TYPE} />
      <SurveyChips survey={claim.survey} onChangeClaim={changeClaim} />
      <NumberField isLast {...getFieldProps('area')} suffix={t(`areaUnits.${claim.areaUnit}`)} />
      <AreaUnitChips areaUnit={claim.areaUnit} onChangeClaim={changeClaim} />
    </Screen>
  );
}
