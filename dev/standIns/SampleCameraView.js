import { useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SAMPLE_PAGE_URIS } from '../samples/sampleFiles.js';

/** Shows the sample deed on a desk, and turns to its next page after each picture. */
export function SampleCameraView({ ref, isFailing, onReady, style }) {
  const [pictureCount, setPictureCount] = useState(0);
  const uri = SAMPLE_PAGE_URIS[pictureCount % SAMPLE_PAGE_URIS.length];

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (isFailing) throw new Error('the URL parameter camera is "failing"');
      setPictureCount(pictureCount + 1);
      return uri;
    },
  }));

  return (
    <View style={[style, styles.desk]} onLayout={onReady}>
      <Image source={{ uri }} resizeMode="contain" style={styles.page} />
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { padding: 24, backgroundColor: '#4A3B2C' },
  page: { flex: 1 },
});
