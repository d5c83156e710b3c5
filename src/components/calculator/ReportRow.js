import { StyleSheet, View } from 'react-native';
import { bindNumbersToUnits } from '../../i18n/noBreakSpaces.js';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';

/** A label and its value, as a row of a list card. The value moves to its own line when both do not fit. */
export function ReportRow({ label, value, description, style, ...viewProps }) {
  return (
    <View accessible style={[styles.row, style]} {...viewProps}>
      <View style={styles.line}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="section" style={styles.value}>
          {bindNumbersToUnits(value)}
        </AppText>
      </View>
      {description && (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
