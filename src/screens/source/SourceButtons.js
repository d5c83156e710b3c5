import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Touchable } from '../../components/Touchable.js';
import { BYTES_PER_MEGABYTE, MAX_PDF_BYTES, MAX_PDF_PAGE_COUNT, MAX_PHOTO_COUNT } from '../../models/uploadLimits.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';

// Scaled with the font, so that the cards stack before a word has to break.
const MIN_CARD_WIDTH = 120;
const PDF_LIMITS = { maxMegabytes: MAX_PDF_BYTES / BYTES_PER_MEGABYTE, maxPageCount: MAX_PDF_PAGE_COUNT };

function SourceCard({ icon, label, hint, isExpanded, isDisabled = false, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isExpanded && styles.expandedCard, { minWidth: MIN_CARD_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'primary'} />
      <View>
        <AppText variant="section" color={isDisabled ? 'secondaryText' : 'text'}>
          {label}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The choice of picker opens in place and not in a sheet, because iOS cannot present a picker while a modal closes. */
export function SourceButtons({ hasRoomForPhoto, onOpenCamera, onPickPhotos, onPickPdf }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosingPicker, setIsChoosingPicker] = useState(false);

  function chooseSource(openSource) {
    setIsChoosingPicker(false);
    openSource();
  }

  return (
    <>
      <View style={styles.row}>
        <SourceCard
          icon="camera-outline"
          label={t('source.takePhoto')}
          hint={t('source.photoLimit', { maxPageCount: MAX_PHOTO_COUNT })}
          isDisabled={!hasRoomForPhoto}
          onPress={() => chooseSource(onOpenCamera)}
        />
        <SourceCard
          icon="file-upload-outline"
          label={t('source.pickFile')}
          hint={t('source.pdfLimit', PDF_LIMITS)}
          isExpanded={isChoosingPicker}
          onPress={() => setIsChoosingPicker(!isChoosingPicker)}
        />
      </View>
      {isChoosingPicker && (
        <Card isList style={styles.expandedCard}>
          <ListRow
            hasChevron
            icon="file-pdf-box"
            aria-label={t('source.pickPdf')}
            label={t('source.pickPdf')}
            description={t('source.pickPdfHint')}
            onPress={() => chooseSource(onPickPdf)}
          />
          {hasRoomForPhoto && (
            <ListRow
              hasChevron
              icon="image-multiple-outline"
              aria-label={t('source.pickPhotos')}
              label={t('source.pickPhotos')}
              description={t('source.pickPhotosHint')}
              onPress={() => chooseSource(onPickPhotos)}
            />
          )}
        </Card>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  expandedCard: { borderColor: colors.primary },
}));
