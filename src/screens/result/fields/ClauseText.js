import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { createStylesHook } from '../../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens.js';
import { FieldValue } from './FieldValue.js';

/** A clause's plain meaning above the deed's own words. */
export function ClauseText({ clause: { meaningBn, quote } }) {
  const styles = useStyles();
  return (
    <View style={styles.clause}>
      <AppText variant="bodyStrong">{meaningBn}</AppText>
      <View style={styles.quote}>
        <FieldValue field={quote} variant="caption" color="secondaryText" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  clause: { gap: SPACING.sm },
  quote: { paddingLeft: SPACING.md, borderLeftWidth: BORDER_WIDTH.thick, borderLeftColor: colors.outline },
}));
