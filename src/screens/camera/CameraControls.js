import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Spinner } from '../../components/Spinner.js';
import { Touchable } from '../../components/Touchable.js';
import { MAX_PHOTO_COUNT } from '../../models/uploadLimits.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';

const SHUTTER_SIZE = 76;
const THUMBNAIL_HEIGHT = 64;

/** The last photo with the page count, the shutter, and the button that returns to the pages. */
export function CameraControls({ photos, isCapturing, isShutterDisabled, onViewLastPhoto, onCapture, onFinish }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastPhoto = photos.at(-1);

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable
            aria-label={t('camera.lastPhoto')}
            disabled={isCapturing}
            onPress={onViewLastPhoto}
            style={styles.lastPhoto}
          >
            <Image source={{ uri: lastPhoto.uri }} resizeMethod="resize" style={styles.thumbnail} />
            <Badge
              tone="accent"
              label={t('camera.photoPosition', { pageCount: photos.length, maxPageCount: MAX_PHOTO_COUNT })}
              style={styles.pageCount}
            />
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={isShutterDisabled || isCapturing}
        onPress={onCapture}
        style={[styles.shutterRing, isShutterDisabled && styles.disabled]}
      >
        <View style={styles.shutter}>{isCapturing && <Spinner color="mediaBackground" />}</View>
      </Touchable>
      <View style={styles.side}>
        {lastPhoto && (
          <Touchable aria-label={t('camera.finish')} disabled={isCapturing} onPress={onFinish} style={styles.finish}>
            <AppText variant="section" color="onAccent">
              {t('camera.finish')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  side: { flex: 1, alignItems: 'center' },
  lastPhoto: { alignItems: 'center' },
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: THUMBNAIL_HEIGHT,
    borderRadius: SPACING.sm,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.onMedia,
  },
  pageCount: { marginTop: -SPACING.md },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: SPACING.xs,
    borderColor: colors.onMedia,
  },
  shutter: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: colors.onMedia },
  disabled: { opacity: 0.4 },
  finish: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
