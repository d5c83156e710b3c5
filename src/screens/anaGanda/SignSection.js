import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { StableHeightView } from '../../components/calculator/StableHeightView.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Footnote } from '../../components/Footnote.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { formatInputError } from '../../i18n/calculations/formatInputError.js';
import { parseNumberInput } from '../../models/numberInput.js';
import { SIGN_UNITS } from '../../models/shares/shareSigns.js';
import { SPACING } from '../../theme/tokens.js';
import { SignEntry } from './SignEntry.js';
import { SignTiles } from './SignTiles.js';

const KEYPAD_TAB = 'keypad';
// These keep the height of the tab before them, so that the screen does not scroll when one is chosen.
const ONE_ROW_TABS = ['kada', 'kranti'];

const SignTabs = memo(function SignTabs({ tab, onChange }) {
  const { t } = useTranslation();
  const options = [
    ...SIGN_UNITS.map((unit) => ({ value: unit, label: t(`shares.units.${unit}`) })),
    { value: KEYPAD_TAB, label: t('shares.keypad') },
  ];

  function selectTab(nextTab) {
    // The signs are below the tabs, where the keyboard of a number field would cover them.
    Keyboard.dismiss();
    onChange(nextTab);
  }

  return <ChipGroup isScrollable label={t('shares.signSection')} options={options} value={tab} onChange={selectTab} />;
});

/**
 * Enters a share by its signs. tab is one of SIGN_UNITS, for that unit's tiles, or KEYPAD_TAB. The error is below the
 * keys, so that they do not move between two presses.
 */
export function SignSection({ shareTexts, error, tab, onChangeTab, onChangeUnit, onUpdate }) {
  const { t } = useTranslation();

  const isKeypad = tab === KEYPAD_TAB;
  const hint = isKeypad ? t('shares.signsHint') : t(`shares.unitHints.${tab}`);

  return (
    <StableHeightView shouldKeepHeight={ONE_ROW_TABS.includes(tab)}>
      <View style={styles.section}>
        <SectionHeader title={t('shares.signSection')}>
          {!isKeypad && (
            <AppText variant="bodyStrong" color={error ? 'error' : 'primary'}>
              {shareTexts.signs}
            </AppText>
          )}
        </SectionHeader>
        <SignTabs tab={tab} onChange={onChangeTab} />
        {isKeypad ? (
          <SignEntry signs={shareTexts.signs} hasError={Boolean(error)} onUpdate={onUpdate} />
        ) : (
          <SignTiles unit={tab} selectedValue={parseNumberInput(shareTexts[tab]).value} onChange={onChangeUnit} />
        )}
        {error ? <ErrorText message={formatInputError(error)} /> : <Footnote text={hint} />}
      </View>
    </StableHeightView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: -SPACING.xs },
});
