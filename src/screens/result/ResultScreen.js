import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function ResultScreen() {
  return <Screen header={<ScreenHeader title="Result" />} />;
}
