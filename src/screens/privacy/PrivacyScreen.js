import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function PrivacyScreen() {
  return <Screen header={<ScreenHeader title="Privacy" />} />;
}
