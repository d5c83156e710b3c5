import { Card } from '../Card.js';
import { ReportRow } from './ReportRow.js';

export function ReportTable({ rows }) {
  if (rows.length === 0) return null;
  return (
    <Card isList>
      {rows.map((row, index) => (
        <ReportRow key={index} {...row} />
      ))}
    </Card>
  );
}
