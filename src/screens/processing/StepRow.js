import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Spinner } from '../../components/Spinner.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/tokens.js';

const INDICATOR_BY_STATUS = {
  pending: <AppIcon name="circle-outline" color="secondaryText" />,
  active: <Spinner />,
  done: <AppIcon name="check-circle" color="primary" />,
};

/** status is 'pending', 'active' or 'done'. An active step with a completedFraction has a progress bar. */
export function StepRow({ stepName, status, detail, completedFraction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = status === 'active';

  return (
    <View accessible style={styles.row}>
      <View style={styles.indicator}>{INDICATOR_BY_STATUS[status]}</View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant={isActive ? 'bodyStrong' : 'body'} color={status === 'pending' ? 'secondaryText' : 'text'}>
            {t(`processing.steps.${stepName}.${status}`)}
          </AppText>
          {status !== 'pending' && (
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          )}
        </View>
        {isActive && completedFraction !== undefined && (
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${completedFraction * 100}%` }]} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  indicator: { width: ICON_SIZE.md },
  content: { flex: 1, gap: SPACING.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
