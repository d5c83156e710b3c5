import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { calculatePhotoCrop } from '../../models/deed/calculatePhotoCrop.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens.js';

const CROP_HEIGHT = 156;
const WHOLE_PAGE_HEIGHT = 240;

/** Shows the part of a photo around a bounding box, or the whole photo without one. rotationDegrees is clockwise. */
export function PhotoCrop({ uri, boundingBox, rotationDegrees, onError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [imageSize, setImageSize] = useState(null);
  const [width, setWidth] = useState(0);
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    const storeSize = (imageWidth, imageHeight) => setImageSize({ width: imageWidth, height: imageHeight });
    Image.getSize(uri, storeSize, () => reportError());
  }, [uri]);

  const height = boundingBox ? CROP_HEIGHT : WHOLE_PAGE_HEIGHT;
  const isSideways = rotationDegrees % 180 !== 0;
  const frameSize = isSideways ? { width: height, height: width } : { width, height };
  const crop = imageSize && width > 0 ? calculatePhotoCrop(boundingBox, imageSize, frameSize) : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('fieldSheet.highlight')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { height }]}
    >
      {crop && (
        <View style={[frameSize, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
          <Image testID="source-photo" source={{ uri }} fadeDuration={0} style={[styles.image, crop.imageRect]} />
          {crop.highlightRect && <View testID="highlight" style={[styles.highlight, crop.highlightRect]} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute' },
  highlight: {
    position: 'absolute',
    borderRadius: SPACING.sm,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.highlight,
    backgroundColor: colors.highlightFill,
  },
}));
