import { useState } from 'react';
import { ImportError } from '../../services/ImportError.js';

const LOAD_TIMEOUT_MS = 20_000;

/** countPages(uri) resolves with a PDF's page count, provided that the caller renders a PdfView with pdfViewProps. */
export function usePdfPageCounter() {
  const [pdfViewProps, setPdfViewProps] = useState(null);

  async function countPages(uri) {
    let timer;
    try {
      return await new Promise((resolve, reject) => {
        const rejectPdf = (errorCode) =>
          reject(new ImportError(errorCode, `the PDF failed with errorCode ${errorCode}`));
        timer = setTimeout(() => rejectPdf('pdf_timeout'), LOAD_TIMEOUT_MS);
        setPdfViewProps({ uri, onLoad: resolve, onError: rejectPdf });
      });
    } finally {
      clearTimeout(timer);
      setPdfViewProps(null);
    }
  }

  return { countPages, pdfViewProps };
}
