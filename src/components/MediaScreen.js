import { StatusBar } from 'expo-status-bar';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/themeHooks.js';

/** The dark frame of a screen that shows the camera or a page, in both themes. */
export function MediaScreen({ children }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
}));
