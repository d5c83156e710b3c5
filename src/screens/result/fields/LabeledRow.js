import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { SPACING } from '../../../theme/tokens.js';
import { useIsSideBySide } from './useIsSideBySide.js';

const LABEL_WIDTH = 92;

/** Puts a label beside its content, or above it on a narrow screen or with large text. */
export function LabeledRow({ label, isStacked = false, hasPadding = true, children }) {
  const isSideBySide = useIsSideBySide() && !isStacked;

  return (
    <View style={[isSideBySide ? styles.row : styles.column, hasPadding && styles.padded]}>
      <AppText variant="caption" color="secondaryText" style={isSideBySide && styles.label}>
        {label}
      </AppText>
      <View style={isSideBySide && styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { paddingTop: SPACING.md },
  padded: { paddingVertical: SPACING.md },
  label: { width: LABEL_WIDTH },
  content: { flex: 1 },
});
