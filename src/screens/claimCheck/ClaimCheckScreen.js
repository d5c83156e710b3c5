import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function ClaimCheckScreen() {
  return <Screen header={<ScreenHeader title="ClaimCheck" />} />;
}
