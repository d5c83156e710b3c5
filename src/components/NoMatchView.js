import { ScrollView, StyleSheet } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Replaces a list whose search found nothing. Above the keyboard, the icon gives its space to the action. */
export function NoMatchView({ title, message, actionLabel, onPress }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState icon={isKeyboardVisible ? null : 'magnify'} tone="neutral" title={title} message={message}>
        <Button variant="outlined" label={actionLabel} onPress={onPress} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
