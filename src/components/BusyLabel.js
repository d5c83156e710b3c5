import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Spinner } from './Spinner.js';

/** A spinner, and the text that says what it waits for. */
export function BusyLabel({ text }) {
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <Spinner />
      <AppText variant="captionStrong" color="primary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
