import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useServices } from '../../hooks/useServices.js';
import { ROUTES } from '../../routes/routeNames.js';
import { HomeHeader } from './HomeHeader.js';
import { RecentEntries } from './RecentEntries.js';
import { ToolGrid } from './ToolGrid.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { settingsRepository } = useServices();
  const hasUnreadableSettings = useSyncExternalStore(settingsRepository.subscribe, settingsRepository.isUnreadable);

  return (
    <Screen header={<HomeHeader />}>
      {hasUnreadableSettings && (
        <Notice
          title={t('home.settingsUnreadableTitle')}
          message={t('home.settingsUnreadableMessage')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      )}
      <ToolGrid />
      <RecentEntries />
      <Footnote icon="shield-check-outline" text={t('home.privacyNote')} style={styles.privacyNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: 'auto', justifyContent: 'center' },
});
