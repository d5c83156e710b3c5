import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';

/**
 * The scrolling content of a sheet. When the keyboard or an error message changes the layout, it scrolls so that the
 * view of anchorRef, if there is one, ends above the sheet's footer.
 */
export function SheetScrollView({ anchorRef, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(Infinity);

  function revealAnchor() {
    anchorRef?.current?.measureLayout(contentRef.current, (x, y, width, height) => {
      const hiddenHeight = y + height + SPACING.sm - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(hiddenHeight, 0), animated: false });
    });
  }

  function resizeViewport({ nativeEvent: { layout } }) {
    viewportHeightRef.current = layout.height;
    revealAnchor();
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={resizeViewport}>
      <View ref={contentRef} onLayout={revealAnchor} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
