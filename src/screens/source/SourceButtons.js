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

// In a narrower window, or with a larger font, the labels do not fit side by side.
const MIN_TWO_COLUMN_WIDTH = 350;
const PDF_LIMITS = { maxMegabytes: MAX_PDF_BYTES / BYTES_PER_MEGABYTE, maxPageCount: MAX_PDF_PAGE_COUNT };

function SourceCard({ icon, label, hint, isStacked, isExpanded, isDisabled, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isStacked ? styles.stackedCard : styles.column, isExpanded && styles.expandedCard]}
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'primary'} />
      <View style={styles.texts}>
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
export function SourceButtons({ isBusy, isBelowPhotoLimit, onOpenCamera, onPickPhotos, onPickPdf }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosingPicker, setIsChoosingPicker] = useState(false);
  const { width, fontScale } = useWindowDimensions();

  const isStacked = width < MIN_TWO_COLUMN_WIDTH * fontScale;

  function chooseSource(openSource) {
    setIsChoosingPicker(false);
    openSource();
  }

  return (
    <>
      <View style={[styles.cards, !isStacked && styles.row]}>
        <SourceCard
          icon="camera-outline"
          label={t('source.takePhoto')}
          hint={t('source.photoLimit', { maxPageCount: MAX_PHOTO_COUNT })}
          isStacked={isStacked}
          isDisabled={isBusy || !isBelowPhotoLimit}
          onPress={() => chooseSource(onOpenCamera)}
        />
        <SourceCard
          icon="file-upload-outline"
          label={t('source.pickFile')}
          hint={t('source.pdfLimit', PDF_LIMITS)}
          isStacked={isStacked}
          isExpanded={isChoosingPicker}
          isDisabled={isBusy}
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
          {isBelowPhotoLimit && (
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
  cards: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  stackedCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flexShrink: 1 },
  expandedCard: { borderColor: colors.primary },
}));
