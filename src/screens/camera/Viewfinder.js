import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { SPACING } from '../../theme/tokens.js';
import { FramingGuide } from './FramingGuide.js';

// The shape of the sensor, so that the picture is exactly what the user saw.
const PICTURE_ASPECT_RATIO = 3 / 4;

/** Frames the camera's view (children), and lays notice, the props of a Notice, over it. */
export function Viewfinder({ notice, children }) {
  const { t } = useTranslation();
  const [availableSize, measureLayout] = useLayoutSize();

  return (
    <>
      <View onLayout={measureLayout} style={styles.area}>
        <View style={fitContainer(PICTURE_ASPECT_RATIO, availableSize)}>
          {children}
          <FramingGuide />
        </View>
        {notice && (
          <ScrollView style={styles.notice}>
            <Notice {...notice} />
          </ScrollView>
        )}
      </View>
      <AppText variant="caption" color="onMedia" isCentered style={styles.hint}>
        {t('camera.framingHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  notice: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: 0, maxHeight: '100%' },
  hint: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
