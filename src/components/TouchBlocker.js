import { StyleSheet, View } from 'react-native';

/** Covers its earlier siblings and takes their touches. collapsable keeps React Native from removing the empty view. */
export function TouchBlocker() {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
