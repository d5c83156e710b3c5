import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDeleteSheet } from '../ConfirmDeleteSheet.js';

/** While isEnabled, asks before any way of going back discards the screen's form. */
export function LeaveGuard({ isEnabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmDeleteSheet
      title={t('calculator.leaveTitle')}
      message={t('calculator.leaveMessage')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
