import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { Logo } from '../../components/Logo.js';
import { ROUTES } from '../../routes/routeNames.js';
import { SPACING } from '../../theme/tokens.js';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <Logo size={44} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('home.tagline')}
        </AppText>
      </View>
      <IconButton
        icon="book-open-variant-outline"
        label={t('home.openGlossary')}
        onPress={() => navigation.navigate(ROUTES.glossary)}
      />
      <IconButton
        icon="cog-outline"
        label={t('home.openSettings')}
        onPress={() => navigation.navigate(ROUTES.settings)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, paddingLeft: SPACING.md },
});
