import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function AboutScreen() {
  return <Screen header={<ScreenHeader title="About" />} />;
}
