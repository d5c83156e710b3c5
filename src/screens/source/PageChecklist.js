import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

const PAGE_NAMES = ['firstPage', 'parties', 'schedule'];

export function PageChecklist() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <AppText variant="bodyStrong" role="heading">
        {t('source.checklistTitle')}
      </AppText>
      {PAGE_NAMES.map((pageName) => (
        <View key={pageName} style={styles.row}>
          <AppIcon name="check" size="sm" color="primary" />
          <AppText style={styles.text}>{t(`source.checklist.${pageName}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
}));
