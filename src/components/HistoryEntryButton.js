import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices.js';
import { useSettings } from '../hooks/useSettings.js';
import { describeEntry } from '../i18n/describeEntry.js';
import { formatRelativeDate } from '../i18n/formatDate.js';
import { bindNumbersToUnits } from '../i18n/noBreakSpaces.js';
import { getRecordRoute } from '../routes/getRecordRoute.js';
import { APPEARANCE_BY_KIND } from '../theme/kindAppearances.js';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Badge } from './Badge.js';
import { IconTile } from './IconTile.js';
import { useSnackbar } from './SnackbarProvider.js';
import { Touchable } from './Touchable.js';

/** Describes a history entry and opens its record. children follow the text. */
export function HistoryEntryButton({ entry, shouldShowDate = false, isDisabled = false, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { historyRepository } = useServices();
  const { decimals } = useSettings();
  const showSnackbar = useSnackbar();

  const { title, subtitle, badge } = describeEntry(entry, decimals);
  const hasDate = shouldShowDate && entry.createdAt !== '';

  function openEntry() {
    const record = historyRepository.openRecord(entry.id);
    if (!record) {
      showSnackbar(t('history.unreadableMessage'));
      return;
    }
    const { name, params } = getRecordRoute(record);
    navigation.navigate(name, params);
  }

  return (
    <Touchable disabled={isDisabled} onPress={openEntry} style={[styles.row, style]}>
      <IconTile {...APPEARANCE_BY_KIND[entry.kind]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {bindNumbersToUnits(hasDate ? `${subtitle} · ${formatRelativeDate(entry.createdAt)}` : subtitle)}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
