import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ConfirmDeleteSheet } from '../../components/ConfirmDeleteSheet.js';
import { ListRow } from '../../components/ListRow.js';
import { Logo } from '../../components/Logo.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { useServices } from '../../hooks/useServices.js';
import { ROUTES } from '../../routes/routeNames.js';
import { SPACING } from '../../theme/tokens.js';
import { DecimalPlacesSetting } from './DecimalPlacesSetting.js';
import { StandardSetting } from './StandardSetting.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { settingsRepository, historyRepository } = useServices();
  const hasUnreadableSettings = useSyncExternalStore(settingsRepository.subscribe, settingsRepository.isUnreadable);
  const showSnackbar = useSnackbar();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  function deleteHistory() {
    historyRepository.deleteAllRecords();
    showSnackbar(t('settings.deletedAll'));
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      {hasUnreadableSettings && (
        <Notice title={t('settings.unreadableTitle')} message={t('settings.unreadableMessage')} />
      )}
      <StandardSetting standardName="kathaSqft" />
      <StandardSetting standardName="kaniDecimal" />
      <DecimalPlacesSetting />
      <SectionHeader title={t('settings.appTitle')} />
      <Card isList>
        <ListRow
          hasChevron
          icon="shield-check-outline"
          label={t('settings.privacy')}
          onPress={() => navigation.navigate(ROUTES.privacy)}
        />
        <ListRow
          hasChevron
          icon="information-outline"
          label={t('about.title')}
          onPress={() => navigation.navigate(ROUTES.about)}
        />
      </Card>
      <Card isList>
        <ListRow
          isDestructive
          icon="trash-can-outline"
          label={t('settings.deleteAll')}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </Card>
      <View style={styles.brand}>
        <Logo size={28} />
        <AppText variant="caption" color="secondaryText">
          {t('common.appName')}
        </AppText>
      </View>
      {isDeleteSheetOpen && (
        <ConfirmDeleteSheet
          title={t('settings.deleteAllTitle')}
          message={t('settings.deleteAllMessage')}
          onConfirm={deleteHistory}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, marginTop: 'auto' },
});
