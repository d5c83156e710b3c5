import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { createStylesHook } from '../theme/themeHooks.js';
import { RADIUS, SPACING, TEXT_STYLES } from '../theme/tokens.js';
import { memoizeControl } from './memoizeControl.js';

const OptionChip = memoizeControl('onPress', function OptionChip({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Chip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
      textStyle={[styles.label, isSelected && styles.selectedLabel]}
    >
      {label}
    </Chip>
  );
});

/**
 * A single choice. The chips wrap, or with isScrollable run off the screen's edge in one row.
 * @param {{ value: string, label: string }[]} props.options
 */
export function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const [initialValue] = useState(value);
  const { width: windowWidth } = useWindowDimensions();

  function revealChip({ nativeEvent: { layout } }) {
    const hiddenWidth = layout.x + layout.width + SPACING.lg - windowWidth;
    if (hiddenWidth > 0) scrollViewRef.current?.scrollTo({ x: hiddenWidth, animated: false });
  }

  const chips = (
    <View role="group" aria-label={label} style={[styles.row, isScrollable ? styles.inset : styles.wrapping]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.value} onLayout={isSelected && value === initialValue ? revealChip : undefined}>
            <OptionChip label={option.label} isSelected={isSelected} onPress={() => onChange(option.value)} />
          </View>
        );
      })}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  wrapping: { flexWrap: 'wrap' },
  chip: { borderRadius: RADIUS.pill, borderColor: colors.outline, backgroundColor: colors.surface },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { ...TEXT_STYLES.body, color: colors.text, marginVertical: SPACING.md, marginLeft: 14, marginRight: 14 },
  selectedLabel: { ...TEXT_STYLES.bodyStrong, color: colors.onPrimary },
}));
