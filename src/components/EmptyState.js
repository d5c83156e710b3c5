import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { IconTile } from './IconTile.js';

/** An empty or failed state that fills its parent. children hold the next action, unless the footer does. */
export function EmptyState({ icon, tone = 'primary', title, message, children }) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {icon && <IconTile icon={icon} tone={tone} size="xl" />}
      <View style={styles.texts}>
        <AppText variant="headline" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  actions: { alignSelf: 'stretch', gap: SPACING.sm },
});
