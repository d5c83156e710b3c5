import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStylesHook, useColors } from '../theme/themeHooks.js';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../theme/tokens.js';
import { AppIcon } from './AppIcon.js';
import { IconButton } from './IconButton.js';

// The placeholder is the field's label, and cannot wrap.
const MAX_FONT_SCALE = 1.4;

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppIcon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
