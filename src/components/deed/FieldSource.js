import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDeed } from '../../hooks/useDeed.js';
import { useServices } from '../../hooks/useServices.js';
import { ROUTES } from '../../routes/routeNames.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { IconButton } from '../IconButton.js';
import { Notice } from '../Notice.js';
import { PhotoCrop } from './PhotoCrop.js';

const PDF_PAGE_HEIGHT = 320;
// Above the keyboard, only the middle of the page stays, so that the input below it is in view.
const TYPING_PREVIEW_HEIGHT = 88;

// A sideways photo is turned once, and stays turned for its other values until the app closes.
const rotationDegreesByUri = new Map();

function PagePreview({ field: { pageNumber, boundingBox }, onOpenViewer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore, PdfView } = useServices().adapters;
  const { analysis } = useDeed();
  const isTyping = useKeyboardState((state) => state.isVisible);
  const isPdf = analysis.sourceType === 'pdf';
  const filePath = analysis.filePaths[isPdf ? 0 : pageNumber - 1];
  const [uri, setUri] = useState(() => {
    const hasFile = filePath !== undefined && fileStore.getFileSize(analysis.id, filePath) !== null;
    return hasFile ? fileStore.getFileUri(analysis.id, filePath) : null;
  });
  const [rotationDegrees, setRotationDegrees] = useState(rotationDegreesByUri.get(uri) ?? 0);
  const clearUri = useCallback(() => setUri(null), []);

  function rotatePhoto() {
    rotationDegreesByUri.set(uri, rotationDegrees + 90);
    setRotationDegrees(rotationDegrees + 90);
  }

  if (uri === null) return <Notice tone="neutral" message={t('fieldSheet.sourceUnavailable', { pageNumber })} />;

  return (
    <View>
      <View style={[styles.preview, isTyping && styles.typingPreview]}>
        {isPdf ? (
          <PdfView uri={uri} pageNumber={pageNumber} onError={clearUri} style={styles.pdfPage} />
        ) : (
          <PhotoCrop uri={uri} boundingBox={boundingBox} rotationDegrees={rotationDegrees} onError={clearUri} />
        )}
      </View>
      {!isTyping && (
        <View style={styles.captionRow}>
          <AppText variant="caption" color="secondaryText" style={styles.caption}>
            {t('fieldSheet.source', { pageNumber })}
          </AppText>
          {!isPdf && (
            <IconButton icon="rotate-right" color="primary" label={t('fieldSheet.rotatePhoto')} onPress={rotatePhoto} />
          )}
          <Button variant="text" label={t('fieldSheet.viewPage')} onPress={onOpenViewer} style={styles.viewerButton} />
        </View>
      )}
    </View>
  );
}

/** Shows where a described field was read. onLeave runs before the viewer opens. */
export function FieldSource({ field, onLeave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { analysis } = useDeed();

  function openViewer() {
    onLeave?.();
    navigation.navigate(ROUTES.viewer, { analysisId: analysis.id, pageNumber: field.pageNumber ?? 1 });
  }

  if (field.pageNumber !== null) return <PagePreview field={field} onOpenViewer={openViewer} />;

  return (
    <>
      <AppText>{field.status === 'absent' ? t('fieldSheet.absentHint') : t('fieldSheet.addedHint')}</AppText>
      <Button variant="outlined" icon="file-document-outline" label={t('result.viewOriginal')} onPress={openViewer} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralContainer,
  },
  typingPreview: { height: TYPING_PREVIEW_HEIGHT },
  pdfPage: { height: PDF_PAGE_HEIGHT },
  captionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginBottom: -SPACING.sm },
  caption: { flexGrow: 1 },
  viewerButton: { marginHorizontal: -SPACING.xs },
}));
