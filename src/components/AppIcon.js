import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useColors } from '../theme/themeHooks.js';
import { ICON_SIZE } from '../theme/tokens.js';

/** A decorative icon, hidden from screen readers. size is a key of ICON_SIZE; color is the name of a colour token. */
export const AppIcon = memo(function AppIcon({ name, size = 'md', color = 'text' }) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
});
