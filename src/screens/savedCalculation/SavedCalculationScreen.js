import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function SavedCalculationScreen() {
  return <Screen header={<ScreenHeader title="SavedCalculation" />} />;
}
