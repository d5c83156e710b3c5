import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useSheetStack } from '../../components/SheetStackProvider.js';
import { useDeed } from '../../hooks/useDeed.js';
import { ROUTES } from '../../routes/routeNames.js';
import { MenuSheet } from './sheets/MenuSheet.js';

export function NotADeedView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysis, deed, title } = useDeed();
  const { openSheet } = useSheetStack();

  const isKhatian = deed.documentKind === 'khatian';
  const openViewer = () => navigation.navigate(ROUTES.viewer, { analysisId: analysis.id });

  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <IconButton icon="dots-vertical" label={t('resultMenu.open')} onPress={() => openSheet(MenuSheet)} />
        </ScreenHeader>
      }
      footer={
        <ButtonRow>
          <Button variant="outlined" label={t('notADeed.viewPages')} onPress={openViewer} />
          <Button label={t('notADeed.startOver')} onPress={() => navigation.replace(ROUTES.source)} />
        </ButtonRow>
      }
    >
      <EmptyState
        icon={isKhatian ? 'file-table-outline' : 'file-question-outline'}
        tone="warning"
        title={t('notADeed.title')}
        message={isKhatian ? t('notADeed.khatianMessage') : t('notADeed.message')}
      >
        {isKhatian && (
          <Button
            variant="text"
            icon="chart-pie-outline"
            label={t('notADeed.calculateShare')}
            onPress={() => navigation.navigate(ROUTES.anaGanda)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
