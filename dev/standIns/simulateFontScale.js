import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  if (!allowFontScaling) return null;
  const scale = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

/** Reports fontScale and enlarges text as a phone would. react-native-web always reports 1 and scales no text. */
export function simulateFontScale(fontScale) {
  if (!(fontScale > 0)) throw new RangeError(`fontScale ${fontScale} is not a positive number`);

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });

  for (const component of [Text, TextInput]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) =>
      renderUnscaled({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
