import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function ConverterScreen() {
  return <Screen header={<ScreenHeader title="Converter" />} />;
}
