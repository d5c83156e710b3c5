import { memo, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

const MAX_ZOOM_SCALE = 5;

// Both native views report a locked PDF only through this message.
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

// The library's own indicator is the text "0.00%".
const renderNoIndicator = () => null;

/**
 * Shows a local PDF, which pages sideways and zooms. Its callbacks are onLoad(pageCount), onPageChange(pageNumber)
 * and onError('pdf_encrypted' | 'file_corrupt'). Android reloads the file whenever a prop changes, so the view is
 * memoised, and ref.showPage(pageNumber) turns pages.
 */
export const PdfView = memo(function PdfView({ ref, uri, pageNumber = 1, onLoad, onPageChange, onError, style }) {
  const pdfRef = useRef(null);
  useImperativeHandle(ref, () => ({ showPage: (nextPageNumber) => pdfRef.current.setPage(nextPageNumber) }));

  // The library applies its style to two nested views, so the caller's style goes on a wrapper.
  return (
    <View style={style}>
      <Pdf
        ref={pdfRef}
        source={{ uri }}
        page={pageNumber}
        horizontal
        enablePaging
        maxScale={MAX_ZOOM_SCALE}
        renderActivityIndicator={renderNoIndicator}
        onLoadComplete={(pageCount) => onLoad?.(pageCount)}
        onPageChanged={(currentPageNumber) => onPageChange?.(currentPageNumber)}
        onError={(error) => onError?.(error.message === PASSWORD_ERROR_MESSAGE ? 'pdf_encrypted' : 'file_corrupt')}
        style={styles.pdf}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
