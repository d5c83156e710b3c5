import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { SPACING } from '../../theme/tokens.js';
import { ErrorText } from '../ErrorText.js';
import { NumberField } from './NumberField.js';

const DEFAULT_FIELD_WIDTH = 130;

/**
 * Number fields side by side, which wrap at large font scales. Their errors take the full width below them.
 * @param {{ name: string, label: string }[]} props.fields Any other member is a prop of NumberField.
 */
export function NumberFieldRow({ fields, texts, errors, minFieldWidth = DEFAULT_FIELD_WIDTH, onChange, onFocus }) {
  const { fontScale } = useWindowDimensions();
  const invalidFields = fields.filter((field) => errors[field.name]);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {fields.map((field) => (
          <View key={field.name} style={[styles.cell, { flexBasis: minFieldWidth * fontScale }]}>
            <NumberField
              {...field}
              value={texts[field.name]}
              hasError={invalidFields.includes(field)}
              onChange={onChange}
              onFocus={onFocus}
            />
          </View>
        ))}
      </View>
      {invalidFields.map(({ name, label }) => {
        const message = formatInputError(errors[name]);
        return <ErrorText key={name} message={fields.length > 1 ? `${label}: ${message}` : message} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
