import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconTile } from '../../components/IconTile.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../routes/routeNames.js';
import { APPEARANCE_BY_KIND } from '../../theme/kindAppearances.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens.js';
import { MouzaPattern } from './MouzaPattern.js';

const TOOLS = [
  { kind: 'analysis', routeName: ROUTES.source, isFeatured: true },
  { kind: 'area', routeName: ROUTES.landCalculator },
  { kind: 'convert', routeName: ROUTES.converter },
  { kind: 'anaGanda', routeName: ROUTES.anaGanda },
];
const FEATURED_APPEARANCE = { icon: 'camera-outline', tone: 'accent' };
// Scaled with the font, so that the grid becomes one column before a word has to break.
const MIN_CARD_WIDTH = 120;

function ToolCard({ kind, routeName, isFeatured = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={t(`home.tools.${kind}.title`)}
      accessibilityHint={t(`home.tools.${kind}.description`)}
      onPress={() => navigation.navigate(routeName)}
      style={[styles.card, isFeatured && styles.featuredCard, { minWidth: MIN_CARD_WIDTH * fontScale }]}
    >
      {isFeatured && <MouzaPattern />}
      <IconTile size="lg" {...(isFeatured ? FEATURED_APPEARANCE : APPEARANCE_BY_KIND[kind])} />
      <View>
        <AppText variant="title" color={isFeatured ? 'onResultCard' : 'text'}>
          {t(`home.tools.${kind}.title`)}
        </AppText>
        <AppText variant="caption" color={isFeatured ? 'onResultCardSecondary' : 'secondaryText'}>
          {t(`home.tools.${kind}.description`)}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ToolGrid() {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {TOOLS.map((tool) => (
        <ToolCard key={tool.kind} {...tool} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.resultCard,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  featuredCard: { borderColor: colors.resultCard, backgroundColor: colors.resultCard },
}));
