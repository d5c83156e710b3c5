import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function ProcessingScreen() {
  return <Screen header={<ScreenHeader title="Processing" />} />;
}
