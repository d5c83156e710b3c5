import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';

export function UnexpectedErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button icon="home-outline" label={t('unexpectedError.restart')} onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('unexpectedError.title')}
        message={t('unexpectedError.message')}
      />
    </Screen>
  );
}
