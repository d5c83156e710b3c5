import { Footnote } from '../Footnote.js';
import { Notice } from '../Notice.js';

export function ReportNotes({ report }) {
  return (
    <>
      {report.warning && <Notice message={report.warning} />}
      {report.note && <Footnote text={report.note} />}
    </>
  );
}
