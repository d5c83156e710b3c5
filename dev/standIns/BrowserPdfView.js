import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { readBlob } from './readBlob.js';

// Pixels per PDF point, which keeps a page sharp on a high-density screen.
const RENDER_SCALE = 2;

let libraryPromise;

async function loadLibrary() {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium/dist/index.esm.base64.js');
  return PDFiumLibrary.init({ disableBase64Warning: true });
}

function encodeDataUri({ data, width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  return canvas.toDataURL('image/jpeg');
}

async function renderPage(uri, pageNumber) {
  const pdfBytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
  libraryPromise ??= loadLibrary();
  const pdfDocument = await (await libraryPromise).loadDocument(pdfBytes);
  try {
    const bitmap = await pdfDocument.getPage(pageNumber - 1).render({ scale: RENDER_SCALE, render: 'bitmap' });
    return { pageCount: pdfDocument.getPageCount(), imageUri: encodeDataUri(bitmap) };
  } finally {
    pdfDocument.destroy();
  }
}

/** Draws one page of a PDF with PDFium. Unlike the phone's view, it does not scroll or zoom. */
export function BrowserPdfView({ ref, uri, pageNumber = 1, onLoad, onError, style }) {
  const [imageUri, setImageUri] = useState(null);
  const [requestedPageNumber, setRequestedPageNumber] = useState(null);
  const currentPageNumber = requestedPageNumber ?? pageNumber;

  useImperativeHandle(ref, () => ({ showPage: setRequestedPageNumber }));

  const drawPage = useEffectEvent((page) => {
    setImageUri(page.imageUri);
    onLoad?.(page.pageCount);
  });
  const reportError = useEffectEvent((error) => {
    onError?.(error.message.includes('Password required') ? 'pdf_encrypted' : 'file_corrupt');
  });

  useEffect(() => {
    let isCurrent = true;
    renderPage(uri, currentPageNumber).then(
      (page) => isCurrent && drawPage(page),
      (error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, currentPageNumber]);

  return (
    <View style={style}>
      {imageUri && <Image source={{ uri: imageUri }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
