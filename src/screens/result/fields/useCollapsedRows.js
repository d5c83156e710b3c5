import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardAction } from './CardAction.js';

/**
 * Returns the first initialCount of rows and a button that shows the rest, or all rows once it is pressed.
 * @param {'items' | 'people' | 'terms'} rowKind
 */
export function useCollapsedRows(rows, initialCount, rowKind) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const hiddenCount = rows.length - initialCount;
  // The button would be as tall as a single hidden row.
  if (isExpanded || hiddenCount <= 1) return rows;

  return [
    ...rows.slice(0, initialCount),
    <CardAction
      key="showMore"
      icon="chevron-down"
      label={t(`result.showMore.${rowKind}`, { hiddenCount })}
      onPress={() => setIsExpanded(true)}
    />,
  ];
}
