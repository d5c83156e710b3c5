import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TITLE_FONT_SCALE, SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/** The back button, the title, and icon buttons (children). */
export const ScreenHeader = memo(function ScreenHeader({ title, color = 'text', children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} color={color} onPress={() => navigation.goBack()} />
      <AppText
        variant="title"
        role="heading"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
});
