import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function CameraScreen() {
  return <Screen header={<ScreenHeader title="Camera" />} />;
}
