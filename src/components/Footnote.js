import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';

/** A line of secondary text after a small icon. */
export const Footnote = memo(function Footnote({ icon = 'information-outline', text, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppIcon name={icon} size="sm" color="secondaryText" />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
