import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../components/calculator/NumberFieldRow.js';
import { getInchesName, listSideNames } from '../../models/plot/plotSides.js';

const SIDE_ROWS_BY_SHAPE = {
  rectangle: [['length', 'width']],
  quadrilateral: [['north', 'south'], ['east', 'west'], ['diagonal']],
  triangle: [['firstSide', 'secondSide'], ['thirdSide']],
};
// Keeps a side's feet and inches in one row at 200% font scale.
const MIN_FOOT_INCH_FIELD_WIDTH = 80;

/** The sides of the chosen shape: two to a row, or in feet and inches one to a row. */
export function SideFields({ form, errors, onChange }) {
  const { t } = useTranslation();
  const sideNames = listSideNames(form.shape);
  const lastSideName = sideNames.at(-1);

  function createLengthField(sideName) {
    const suffix = t(`plot.lengthUnits.${form.lengthUnit}`);
    return { name: sideName, label: t(`plot.sides.${sideName}`), suffix, isLast: sideName === lastSideName };
  }

  function createFeetAndInchesFields(sideName) {
    const label = t(`plot.sides.${sideName}`);
    const inches = t('plot.inches');
    return [
      { name: sideName, label, suffix: t('plot.lengthUnits.foot'), isInteger: true },
      {
        name: getInchesName(sideName),
        label: inches,
        'aria-label': `${label}, ${inches}`,
        suffix: inches,
        isLast: sideName === lastSideName,
      },
    ];
  }

  const hasInches = form.lengthUnit === 'footInch';
  const fieldRows = hasInches
    ? sideNames.map(createFeetAndInchesFields)
    : SIDE_ROWS_BY_SHAPE[form.shape].map((rowSideNames) => rowSideNames.map(createLengthField));

  return fieldRows.map((fields) => (
    <NumberFieldRow
      key={fields.map((field) => field.name).join()}
      fields={fields}
      texts={form}
      errors={errors}
      minFieldWidth={hasInches ? MIN_FOOT_INCH_FIELD_WIDTH : undefined}
      onChange={onChange}
    />
  ));
}
