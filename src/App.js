import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SnackbarProvider } from './components/SnackbarProvider.js';
import { ServicesContext } from './hooks/useServices.js';
import { i18n } from './i18n/i18n.js';
import { AppStack } from './routes/AppStack.js';
import { UnexpectedErrorScreen } from './screens/unexpectedError/UnexpectedErrorScreen.js';
import { createServices } from './services/createServices.js';
import { FONT_ASSETS } from './theme/fontAssets.js';
import { LIBRARY_THEMES } from './theme/libraryThemes.js';
import { ColorSchemeContext } from './theme/themeHooks.js';

/** adapters are the device's capabilities, which the entry point creates. */
export function App({ adapters }) {
  const [services] = useState(() => createServices(adapters));
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { paperTheme, navigationTheme } = LIBRARY_THEMES[colorScheme];

  // The splash screen stays until the first view is drawn.
  if (!hasLoadedFonts && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ColorSchemeContext value={colorScheme}>
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="auto" />
                  <SnackbarProvider>
                    <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
                      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
                        <AppStack />
                      </NavigationContainer>
                    </ErrorBoundary>
                  </SnackbarProvider>
                </PaperProvider>
              </ColorSchemeContext>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
