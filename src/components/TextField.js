import { TextInput as NativeTextInput, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { createStylesHook } from '../theme/themeHooks.js';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { ErrorText } from './ErrorText.js';
import { memoizeControl } from './memoizeControl.js';

/**
 * A field with its label above and its error below, because Paper's floating label clips Bangla vowel signs.
 * containerRef refers to all three. Other props, ref included, go to the input.
 */
export const TextField = memoizeControl(
  'onChangeText',
  function TextField({
    label,
    suffix,
    errorMessage,
    hasError = Boolean(errorMessage),
    containerRef,
    style,
    ...inputProps
  }) {
    const styles = useStyles();

    // Paper's own input has a fixed height, which clips large text, and its font scale stops at 1.5.
    function renderInput(nativeInputProps) {
      return (
        <View style={styles.inputRow}>
          <NativeTextInput {...nativeInputProps} maxFontSizeMultiplier={undefined} style={styles.input} />
          {suffix && (
            <AppText variant="caption" color="secondaryText" style={styles.suffix}>
              {suffix}
            </AppText>
          )}
        </View>
      );
    }

    return (
      <View ref={containerRef} style={[styles.field, style]}>
        <AppText aria-hidden variant="caption" color="secondaryText">
          {label}
        </AppText>
        <TextInput
          dense
          mode="outlined"
          aria-label={label}
          autoCorrect={false}
          error={hasError}
          outlineStyle={styles.outline}
          render={renderInput}
          {...inputProps}
        />
        {errorMessage && <ErrorText message={errorMessage} />}
      </View>
    );
  },
);

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.field, backgroundColor: colors.surface },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_STYLES.section.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  suffix: { paddingRight: SPACING.md },
}));
