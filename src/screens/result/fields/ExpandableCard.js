import { Children, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { CardAction } from './CardAction.js';

/**
 * A list card that shows its first initialCount children until the user asks for the rest.
 * @param {'items' | 'people' | 'terms'} props.rowKind
 */
export function ExpandableCard({ initialCount, rowKind = 'items', footer, children }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = Children.toArray(children);
  const hiddenCount = rows.length - initialCount;
  // The button would take the room of a single hidden row.
  const isCollapsed = !isExpanded && hiddenCount > 1;

  return (
    <Card isList>
      {isCollapsed ? rows.slice(0, initialCount) : rows}
      {isCollapsed && (
        <CardAction
          icon="chevron-down"
          label={t(`result.showMore.${rowKind}`, { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {footer}
    </Card>
  );
}
