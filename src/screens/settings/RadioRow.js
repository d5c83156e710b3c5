import { ListRow } from '../../components/ListRow.js';

export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      {...rowProps}
    />
  );
}
