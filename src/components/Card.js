import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider, Card as PaperCard } from 'react-native-paper';
import { createStylesHook } from '../theme/themeHooks.js';
import { RADIUS, SPACING } from '../theme/tokens.js';

/** With isList, a divider separates the children, and each child brings its own vertical padding. */
export function Card({ isList = false, children, style }) {
  const styles = useStyles();
  return (
    <PaperCard mode="outlined" style={[styles.card, style]}>
      <View style={isList ? styles.list : styles.content}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {isList && index > 0 && <Divider bold />}
            {child}
          </Fragment>
        ))}
      </View>
    </PaperCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADIUS.card, borderColor: colors.outline, backgroundColor: colors.surface },
  content: { padding: SPACING.lg, gap: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg },
}));
