import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionNote } from '../../components/calculator/ActionNote.js';
import { NEXT_FIELD_PROPS } from '../../components/calculator/NumberField.js';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { useSettings } from '../../hooks/useSettings.js';
import { getOwnerName } from '../../i18n/calculations/createShareReport.js';
import { formatArea } from '../../i18n/formatArea.js';
import { parseShareTexts } from '../../models/shares/shareTexts.js';
import { calculateShareDecimal } from '../../models/shares/shareUnits.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens.js';
import { ShareFields } from './ShareFields.js';

/** One owner's name, share and land. onUpdate(key, getChanges) merges getChanges(ownerForm) into the owner's form. */
export const OwnerFields = memo(function OwnerFields({ ownerForm, index, wholeDecimal, onUpdate, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimals } = useSettings();
  const [shouldShowSigns, setShouldShowSigns] = useState(false);

  const { key, name, shareTexts } = ownerForm;
  const { tilCount } = parseShareTexts(shareTexts);

  const updateShareTexts = useCallback(
    (updateTexts) => onUpdate(key, (previousForm) => ({ shareTexts: updateTexts(previousForm.shareTexts) })),
    [key, onUpdate],
  );

  function describeLand() {
    if (!tilCount) return t('shares.owners.shareMissing');
    if (!wholeDecimal) return t('shares.owners.wholeMissing');
    return t('shares.owners.land', {
      area: formatArea(calculateShareDecimal(tilCount, wholeDecimal), 'decimal', decimals),
    });
  }

  return (
    <View role="group" aria-label={getOwnerName(name, index)} style={styles.owner}>
      <View style={styles.nameRow}>
        <TextField
          label={t('shares.owners.name', { ownerNumber: index + 1 })}
          value={name}
          onChangeText={(text) => onUpdate(key, () => ({ name: text }))}
          style={styles.name}
          {...NEXT_FIELD_PROPS}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('shares.owners.remove', { name: getOwnerName(name, index) })}
          color="secondaryText"
          onPress={() => onRemove(ownerForm)}
        />
      </View>
      <ShareFields shareTexts={shareTexts} shouldShowSigns={shouldShowSigns} onUpdate={updateShareTexts} />
      <ActionNote
        text={describeLand()}
        isStrong={Boolean(tilCount && wholeDecimal)}
        actionLabel={shouldShowSigns ? t('shares.hideSigns') : t('shares.showSigns')}
        onPress={() => setShouldShowSigns(!shouldShowSigns)}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  // As wide as the screen, because five fields do not fit inside a card's padding on a small phone.
  owner: {
    gap: SPACING.sm,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderTopWidth: BORDER_WIDTH.thin,
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  nameRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  name: { flex: 1 },
}));
