import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';

export function GlossaryScreen() {
  return <Screen header={<ScreenHeader title="Glossary" />} />;
}
