import { Children } from 'react';
import { Card } from '../../../components/Card.js';
import { useCollapsedRows } from './useCollapsedRows.js';

/** A list card that shows its first initialCount children until the user asks for the rest. */
export function ExpandableCard({ initialCount, rowKind = 'items', children }) {
  const rows = useCollapsedRows(Children.toArray(children), initialCount, rowKind);
  return <Card isList>{rows}</Card>;
}
