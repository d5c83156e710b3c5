import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeed } from '../../hooks/useDeed.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';
import { formatMarkedFieldValue } from '../../i18n/formatDeedValue.js';
import { getOriginalReading, restoreField } from '../../models/deed/corrections/originalReading.js';
import { describeField } from '../../models/deed/describeField.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { ErrorText } from '../ErrorText.js';
import { useSnackbar } from '../SnackbarProvider.js';

/** What the reader reported for a field that the user has changed, with a button that restores it. */
export function OriginalReading({ fieldPath, onRestore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { analysis, saveTranscript } = useDeed();
  const { decimals } = useSettings();
  const showSnackbar = useSnackbar();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();

  const { result, originalTranscript, unitStandards } = analysis;
  const { field, surveyLabel } = getOriginalReading(result.transcript, originalTranscript, fieldPath);
  const text = formatMarkedFieldValue({ ...describeField(field, fieldPath, unitStandards), surveyLabel }, decimals);

  function restoreReading() {
    if (!attemptWrite(() => saveTranscript(restoreField(result.transcript, originalTranscript, fieldPath)))) return;
    onRestore();
    showSnackbar(t('fieldSheet.restored'));
  }

  return (
    <>
      <View style={styles.row}>
        <AppText variant="caption" style={styles.text}>
          {t('fieldSheet.originalReading', { text })}
        </AppText>
        <Button variant="text" label={t('fieldSheet.restore')} onPress={restoreReading} />
      </View>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
}));
