import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** A pressable row of a list card or a menu. */
export function ListRow({ icon, label, description, isDestructive = false, hasChevron = false, ...touchableProps }) {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {icon && <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {hasChevron && <AppIcon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  texts: { flex: 1 },
});
