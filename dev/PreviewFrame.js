import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

// A wider window is taken for a desktop's.
const MAX_PHONE_WIDTH = 720;

const LINKS = [
  ['Real relay', '?'],
  ['Sample history', '?history=sample'],
  ['Fake analyzer: a deed', '?analyzer=deed'],
  ['Fake analyzer: not a deed', '?analyzer=not_a_deed'],
  ['Fake analyzer: malformed JSON', '?analyzer=malformed'],
  ['Fake analyzer: delayed', '?analyzer=delayed'],
  ['Fake analyzer: HTTP 500', '?analyzer=internal_error'],
  ['Offline', '?network=offline'],
  ['Camera denied', '?camera=denied'],
  ['Simulated keyboard', '?keyboard=simulated'],
];

/** On a wide window, shows the app at phone size next to links that select the stand-ins. */
export function PreviewFrame({ children }) {
  const isWide = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={[styles.fill, isWide && styles.desktop]}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {isWide && (
        <View>
          {LINKS.map(([label, href]) => (
            <Text key={href} href={href} style={styles.link}>
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    backgroundColor: '#D9D6CB',
  },
  phone: { width: 390, height: 844, maxHeight: '96%', overflow: 'hidden', borderRadius: 28 },
  link: { paddingVertical: 6, fontSize: 15, color: '#0F4C3A', textDecorationLine: 'underline' },
});
