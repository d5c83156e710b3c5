import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextField } from '../TextField.js';

export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
const LAST_FIELD_PROPS = { returnKeyType: 'done' };

/** A TextField with a number pad. It calls onChange(name, text) and onFocus(name). Unless isLast, Return moves on. */
export const NumberField = memo(function NumberField({
  name,
  isInteger = false,
  isLast = false,
  onChange,
  onFocus,
  ...fieldProps
}) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // An iOS number pad has no return key. React Native adds a toolbar button, in English unless it is named here.
      inputAccessoryViewButtonLabel={isLast ? t('calculator.lastField') : t('calculator.nextField')}
      onChangeText={(text) => onChange(name, text)}
      onFocus={() => onFocus?.(name)}
      {...(isLast ? LAST_FIELD_PROPS : NEXT_FIELD_PROPS)}
      {...fieldProps}
    />
  );
});
