import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function SourceScreen() {
  return <Screen header={<ScreenHeader title="Source" />} />;
}
