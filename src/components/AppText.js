import { memo } from 'react';
import { Text } from 'react-native';
import { useColors } from '../theme/themeHooks.js';
import { TEXT_STYLES } from '../theme/tokens.js';

/** variant is a key of TEXT_STYLES; color is the name of a colour token. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : undefined;
  return <Text style={[TEXT_STYLES[variant], { color: colors[color], textAlign }, style]} {...textProps} />;
});
