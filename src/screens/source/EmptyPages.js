import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { BusyLabel } from '../../components/BusyLabel.js';
import { DeedIllustration } from '../../components/DeedIllustration.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';

const ILLUSTRATION_HEIGHT = 104;

export function EmptyPages({ isBusy }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <DeedIllustration height={ILLUSTRATION_HEIGHT} />
      {isBusy ? (
        <BusyLabel text={t('source.importing')} />
      ) : (
        <View style={styles.texts}>
          <AppText variant="section" isCentered>
            {t('source.emptyTitle')}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t('source.emptyMessage')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thick,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  texts: { alignSelf: 'stretch' },
}));
