import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { formatNumber } from '../../models/numerals.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';

export const THUMBNAIL_WIDTH = 106;
const THUMBNAIL_HEIGHT = 148;

export function PageThumbnail({ file, pageNumber, isSelected, onPress, onLongPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('common.pageNumber', { pageNumber })}
      aria-selected={isSelected}
      accessibilityHint={file.isMissing ? t('source.missingPhoto') : undefined}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.frame, isSelected && styles.selectedFrame]}
    >
      <View style={styles.page}>
        {file.isMissing ? (
          <>
            <AppIcon name="image-off-outline" color="error" />
            <AppText variant="smallStrong" color="error" isCentered>
              {t('source.missingPhoto')}
            </AppText>
          </>
        ) : (
          <Image
            source={{ uri: file.uri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.number}>
          <AppText variant="smallStrong" color="onResultCard" isCentered>
            {formatNumber(pageNumber)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    padding: BORDER_WIDTH.thick,
    borderRadius: RADIUS.field,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: 'transparent',
  },
  selectedFrame: { borderColor: colors.primary },
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  number: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    minWidth: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    backgroundColor: colors.resultCard,
  },
}));
