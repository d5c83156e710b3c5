import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';

/** A section's title, with a hint or a control (children) at the other end of the row. */
export function SectionHeader({ title, hint, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {hint && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
});
