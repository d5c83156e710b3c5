import { StyleSheet } from 'react-native';
import { AppIcon } from '../../../components/AppIcon.js';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../theme/tokens.js';

/** A row of a list card that does something, coloured so that it is not taken for a value. */
export function CardAction({ icon, label, color = 'primary', onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AppIcon name={icon} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  label: { flex: 1 },
});
