import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TEXT_STYLES } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';

const DIGIT_WIDTH_EM = 0.62;
const MIN_SCALE = 0.4;

/**
 * The result card's large number, which shrinks to fit one line and keeps its height. Past MIN_SCALE it wraps, whereas
 * adjustsFontSizeToFit would cut off its last digits.
 */
export function FittedNumber({ text }) {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);

  const { fontSize, lineHeight } = TEXT_STYLES.result;
  const fullWidth = text.length * DIGIT_WIDTH_EM * fontSize * fontScale;
  const scale = Math.max(MIN_SCALE, Math.min(1, availableWidth / fullWidth));

  return (
    <View
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
      style={[styles.container, { minHeight: lineHeight * fontScale }]}
    >
      <AppText
        variant="result"
        color="onResultCard"
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
