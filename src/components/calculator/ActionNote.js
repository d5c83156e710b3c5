import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';

const MIN_TEXT_WIDTH = 140;

/** A line of text with a small button after it. The button moves below the text at large font scales. */
export function ActionNote({ text, isStrong = false, actionLabel, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <AppText
        variant={isStrong ? 'bodyStrong' : 'caption'}
        color={isStrong ? 'text' : 'secondaryText'}
        style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        {text}
      </AppText>
      <Button variant="text" label={actionLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
});
