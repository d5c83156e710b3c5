import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function AnaGandaScreen() {
  return <Screen header={<ScreenHeader title="AnaGanda" />} />;
}
