import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useSettings.js';
import { listWorkingSteps } from '../../i18n/calculations/listWorkingSteps.js';
import { SPACING } from '../../theme/tokens.js';
import { AppIcon } from '../AppIcon.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { Footnote } from '../Footnote.js';
import { Touchable } from '../Touchable.js';

/** The arithmetic of a plot calculation, shown on request. */
export function PlotWorking({ calculation }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card isList>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <AppText variant="bodyStrong" color="primary" style={styles.title}>
          {t('plot.working.title')}
        </AppText>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.steps}>
          {listWorkingSteps(calculation, decimals).map(({ label, equation }) => (
            <View key={label} accessible>
              <AppText variant="caption" color="secondaryText">
                {label}
              </AppText>
              <AppText>{equation}</AppText>
            </View>
          ))}
          <Footnote text={t('plot.working.roundingNote')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  title: { flex: 1 },
  steps: { gap: SPACING.md, paddingVertical: SPACING.md },
});
