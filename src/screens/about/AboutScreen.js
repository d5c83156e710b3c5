import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { FactRow } from '../../components/FactRow.js';
import { Logo } from '../../components/Logo.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SPACING } from '../../theme/tokens.js';

const ICON_BY_DISCLAIMER = {
  summary: 'file-search-outline',
  ownership: 'scale-balance',
  units: 'ruler',
  government: 'bank-off-outline',
};
const ICON_BY_CREDIT = { font: 'format-font', icons: 'shape-outline' };

export function AboutScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.introduction}>
        <Logo size={72} />
        <AppText variant="headline">{t('common.appName')}</AppText>
        <AppText color="secondaryText" isCentered>
          {t('about.description')}
        </AppText>
      </View>
      <SectionHeader title={t('about.disclaimerTitle')} />
      <Card isList>
        {Object.entries(ICON_BY_DISCLAIMER).map(([name, icon]) => (
          <FactRow
            key={name}
            icon={icon}
            title={t(`about.disclaimers.${name}.title`)}
            message={t(`about.disclaimers.${name}.message`)}
          />
        ))}
      </Card>
      <SectionHeader title={t('about.creditsTitle')} />
      <Card isList>
        {Object.entries(ICON_BY_CREDIT).map(([name, icon]) => (
          <FactRow
            key={name}
            icon={icon}
            title={t(`about.credits.${name}.title`)}
            message={t(`about.credits.${name}.message`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm },
});
