import { memo } from 'react';
import { ChipGroup } from '../ChipGroup.js';

/** A row of chips that calls onChange(name, value). With stable props, it does not render on a keystroke. */
export const ChoiceField = memo(function ChoiceField({ name, label, values, getOptionLabel, value, onChange }) {
  const options = values.map((optionValue) => ({ value: optionValue, label: getOptionLabel(optionValue) }));
  return (
    <ChipGroup
      isScrollable
      label={label}
      options={options}
      value={value}
      onChange={(choice) => onChange(name, choice)}
    />
  );
});
