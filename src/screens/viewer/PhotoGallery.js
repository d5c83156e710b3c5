import { useCallback, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, useImageResolution } from 'react-native-zoom-toolkit';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { SPACING } from '../../theme/tokens.js';

// A decoded page takes 12 MB, so only the current page and its neighbours are mounted.
const MOUNTED_PAGE_COUNT = 3;

function Photo({ uri, pageNumber, availableSize }) {
  const { t } = useTranslation();
  const { resolution } = useImageResolution({ uri });
  const size = resolution ? fitContainer(resolution.width / resolution.height, availableSize) : availableSize;

  // By default Android decodes a local image at the size of its view, which blurs it when zoomed.
  return (
    <Image
      accessible
      aria-label={t('common.pageNumber', { pageNumber })}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="scale"
      style={size}
    />
  );
}

function MissingPhoto() {
  const { t } = useTranslation();
  return (
    <View style={styles.missingPhoto}>
      <AppIcon name="image-off-outline" size="xl" color="onMedia" />
      <AppText color="onMedia" isCentered>
        {t('viewer.missingPhoto')}
      </AppText>
    </View>
  );
}

/** Photos that page sideways and zoom. pageNumber is the first one shown, and ref.showPage(pageNumber) turns pages. */
export function PhotoGallery({ ref, files, pageNumber, onPageChange }) {
  const galleryRef = useRef(null);
  const [availableSize, measureLayout] = useLayoutSize();

  useImperativeHandle(ref, () => ({ showPage: (nextPageNumber) => galleryRef.current.setIndex(nextPageNumber - 1) }));

  const renderPhoto = useCallback(
    ({ uri, isMissing }, index) =>
      isMissing ? <MissingPhoto /> : <Photo uri={uri} pageNumber={index + 1} availableSize={availableSize} />,
    [availableSize],
  );

  return (
    <View onLayout={measureLayout} style={styles.gallery}>
      <Gallery
        ref={galleryRef}
        data={files}
        keyExtractor={(file) => file.filePath}
        renderItem={renderPhoto}
        initialIndex={pageNumber - 1}
        windowSize={MOUNTED_PAGE_COUNT}
        gap={SPACING.lg}
        tapOnEdgeToItem={false}
        onIndexChange={(index) => onPageChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
  missingPhoto: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});
