import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function ViewerScreen() {
  return <Screen header={<ScreenHeader title="Viewer" />} />;
}
