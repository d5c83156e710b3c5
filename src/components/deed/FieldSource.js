import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeed } from '../../hooks/useDeed.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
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
const HIGHLIGHT_ONLY_HEIGHT = 88;
const QUARTER_TURN_DEGREES = 90;

// A sideways photo is turned once, and stays turned for its other values until the app closes.
const rotationDegreesByUri = new Map();

/**
 * Above the keyboard there is room for one part only: the highlighted value, or the link to its page where the value's
 * position is unknown.
 */
function PagePreview({ field: { pageNumber, boundingBox }, onOpenViewer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore, PdfView } = useServices().adapters;
  const { analysis } = useDeed();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPdf = analysis.sourceType === 'pdf';
  const filePath = analysis.filePaths[isPdf ? 0 : pageNumber - 1];
  const [uri, setUri] = useState(() => {
    const hasFile = filePath !== undefined && fileStore.getFileSize(analysis.id, filePath) !== null;
    return hasFile ? fileStore.getFileUri(analysis.id, filePath) : null;
  });
  const [rotationDegrees, setRotationDegrees] = useState(rotationDegreesByUri.get(uri) ?? 0);
  const clearUri = useCallback(() => setUri(null), []);

  function rotatePhoto() {
    rotationDegreesByUri.set(uri, rotationDegrees + QUARTER_TURN_DEGREES);
    setRotationDegrees(rotationDegrees + QUARTER_TURN_DEGREES);
  }

  if (uri === null) return <Notice tone="neutral" message={t('fieldSheet.sourceUnavailable', { pageNumber })} />;

  const hasHighlight = !isPdf && Boolean(boundingBox);
  const collapsedStyle = { height: hasHighlight ? HIGHLIGHT_ONLY_HEIGHT : 0 };

  return (
    <View>
      <View style={[styles.preview, isKeyboardVisible && collapsedStyle]}>
        {isPdf ? (
          <PdfView uri={uri} pageNumber={pageNumber} onError={clearUri} style={styles.pdfPage} />
        ) : (
          <PhotoCrop uri={uri} boundingBox={boundingBox} rotationDegrees={rotationDegrees} onError={clearUri} />
        )}
      </View>
      {!(isKeyboardVisible && hasHighlight) && (
        <View style={styles.captionRow}>
          <AppText variant="caption" color="secondaryText" style={styles.caption}>
            {t('fieldSheet.source', { pageNumber })}
          </AppText>
          {!isPdf && !isKeyboardVisible && (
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
  pdfPage: { height: PDF_PAGE_HEIGHT },
  captionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginBottom: -SPACING.sm },
  caption: { flexGrow: 1 },
  viewerButton: { marginHorizontal: -SPACING.xs },
}));
