import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useServices } from '../../hooks/useServices.js';

export function EmptyHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { historyRepository } = useServices();

  const header = <ScreenHeader title={t('history.title')} />;

  if (historyRepository.isNewerVersion) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cellphone-arrow-down"
          tone="warning"
          title={t('history.newerVersionTitle')}
          message={t('history.newerVersionMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<Button label={t('history.start')} onPress={() => navigation.popToTop()} />}>
      <EmptyState icon="history" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
    </Screen>
  );
}
