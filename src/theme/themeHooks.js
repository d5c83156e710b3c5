import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors.js';

/** Holds 'light' or 'dark'. */
export const ColorSchemeContext = createContext('light');

export function useColors() {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet that createStyles(colors) builds for the current colour scheme. */
export function createStylesHook(createStyles) {
  const stylesByColorScheme = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByColorScheme[useContext(ColorSchemeContext)];
  };
}
