import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';

/** A row of a list card that states one fact. */
export function FactRow({ icon, title, message }) {
  return (
    <View accessible style={styles.row}>
      <AppIcon name={icon} color="primary" />
      <View style={styles.texts}>
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText color={title ? 'secondaryText' : 'text'}>{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
