import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function LandCalculatorScreen() {
  return <Screen header={<ScreenHeader title="LandCalculator" />} />;
}
