import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens.js';

export function PageNavigator({ pageNumber, pageCount, onChangePage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = t('viewer.pagePosition', { pageNumber, pageCount });
  useAnnouncement(position);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        color="onMedia"
        label={t('viewer.previousPage')}
        isDisabled={pageNumber === 1}
        onPress={() => onChangePage(pageNumber - 1)}
        style={styles.button}
      />
      <View style={styles.texts}>
        <AppText variant="section" color="onMedia" isCentered>
          {position}
        </AppText>
        <AppText variant="small" color="onResultCardSecondary" isCentered>
          {t('viewer.zoomHint')}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        color="onMedia"
        label={t('viewer.nextPage')}
        isDisabled={pageNumber === pageCount}
        onPress={() => onChangePage(pageNumber + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
  texts: { flex: 1 },
  button: { borderWidth: BORDER_WIDTH.thin, borderColor: colors.fieldOutline },
}));
