import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/tokens.js';

export function CameraDeniedNotice() {
  const { t } = useTranslation();
  const { linking } = useServices().adapters;
  useAnnouncement(t('source.cameraDeniedTitle'));

  return (
    <Notice icon="camera-off-outline" title={t('source.cameraDeniedTitle')} message={t('source.cameraDeniedMessage')}>
      <Button
        variant="outlined"
        icon="cog-outline"
        label={t('source.openSettings')}
        onPress={() => linking.openSettings()}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});
