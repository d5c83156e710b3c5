import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../theme/tokens.js';

export function RadioRow({ label, description, isSelected, hasChevron = false, onPress }) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <AppIcon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      </View>
      {hasChevron && <AppIcon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
