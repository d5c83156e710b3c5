import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

export function SignKeyGrid(viewProps) {
  return <View style={styles.grid} {...viewProps} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
