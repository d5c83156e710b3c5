import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { FONT_FAMILY } from './tokens.js';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: NotoSansBengali_400Regular,
  [FONT_FAMILY.semiBold]: NotoSansBengali_600SemiBold,
  [FONT_FAMILY.bold]: NotoSansBengali_700Bold,
  ...MaterialCommunityIcons.font,
};
