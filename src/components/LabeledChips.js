import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { ChipGroup } from './ChipGroup.js';

/** A ChipGroup with its label above it, like a text field's. */
export function LabeledChips({ label, ...chipGroupProps }) {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <ChipGroup label={label} {...chipGroupProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
