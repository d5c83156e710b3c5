import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { AboutScreen } from '../screens/about/AboutScreen.js';
import { AnaGandaScreen } from '../screens/anaGanda/AnaGandaScreen.js';
import { CameraScreen } from '../screens/camera/CameraScreen.js';
import { ClaimCheckScreen } from '../screens/claimCheck/ClaimCheckScreen.js';
import { ConverterScreen } from '../screens/converter/ConverterScreen.js';
import { GlossaryScreen } from '../screens/glossary/GlossaryScreen.js';
import { HistoryScreen } from '../screens/history/HistoryScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { LandCalculatorScreen } from '../screens/landCalculator/LandCalculatorScreen.js';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen.js';
import { ProcessingScreen } from '../screens/processing/ProcessingScreen.js';
import { ResultScreen } from '../screens/result/ResultScreen.js';
import { SavedCalculationScreen } from '../screens/savedCalculation/SavedCalculationScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { SourceScreen } from '../screens/source/SourceScreen.js';
import { ViewerScreen } from '../screens/viewer/ViewerScreen.js';
import { ROUTES } from './routeNames.js';

const Stack = createNativeStackNavigator();

export function AppStack() {
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    // On iOS 26 a swipe anywhere would otherwise go back, which cancels an upload and competes with the viewer.
    fullScreenGestureEnabled: false,
    animation: isMotionReduced ? 'none' : 'default',
  };

  return (
    <Stack.Navigator initialRouteName={ROUTES.home} screenOptions={screenOptions}>
      <Stack.Screen name={ROUTES.home} component={HomeScreen} />
      <Stack.Screen name={ROUTES.source} component={SourceScreen} />
      <Stack.Screen name={ROUTES.camera} component={CameraScreen} />
      <Stack.Screen name={ROUTES.processing} component={ProcessingScreen} />
      <Stack.Screen name={ROUTES.viewer} component={ViewerScreen} />
      <Stack.Screen name={ROUTES.result} component={ResultScreen} />
      <Stack.Screen name={ROUTES.claimCheck} component={ClaimCheckScreen} />
      <Stack.Screen name={ROUTES.glossary} component={GlossaryScreen} />
      <Stack.Screen name={ROUTES.landCalculator} component={LandCalculatorScreen} />
      <Stack.Screen name={ROUTES.converter} component={ConverterScreen} />
      <Stack.Screen name={ROUTES.anaGanda} component={AnaGandaScreen} />
      <Stack.Screen name={ROUTES.savedCalculation} component={SavedCalculationScreen} />
      <Stack.Screen name={ROUTES.history} component={HistoryScreen} />
      <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      <Stack.Screen name={ROUTES.privacy} component={PrivacyScreen} />
      <Stack.Screen name={ROUTES.about} component={AboutScreen} />
    </Stack.Navigator>
  );
}
