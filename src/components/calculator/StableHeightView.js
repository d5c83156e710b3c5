import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens.js';

/**
 * A column that keeps its last height while shouldKeepHeight. A half-typed number removes the results below a form, and
 * a scroll view whose content shrinks would move the field that is being edited.
 */
export function StableHeightView({ shouldKeepHeight, children }) {
  const [height, setHeight] = useState(0);

  function recordHeight(event) {
    if (!shouldKeepHeight) setHeight(event.nativeEvent.layout.height);
  }

  return (
    <View onLayout={recordHeight} style={[styles.column, shouldKeepHeight && { minHeight: height }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
});
