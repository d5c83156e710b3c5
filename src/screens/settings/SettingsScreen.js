import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />} />;
}
