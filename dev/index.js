import { registerRootComponent } from 'expo';
import { App } from '../src/App.js';
import { createPreviewAdapters } from './createPreviewAdapters.js';
import { PreviewFrame } from './PreviewFrame.js';
import { seedSampleDeed } from './samples/seedSampleDeed.js';
import { seedSampleHistory } from './samples/seedSampleHistory.js';
import { simulateFontScale } from './standIns/simulateFontScale.js';
import { simulateKeyboard } from './standIns/simulateKeyboard.js';

async function renderPreview() {
  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has('fontScale')) simulateFontScale(Number(parameters.get('fontScale')));
  if (parameters.get('keyboard') === 'simulated') simulateKeyboard();
  const adapters = await createPreviewAdapters(parameters);
  if (parameters.has('deed')) await seedSampleDeed(adapters, { name: parameters.get('deed') });
  if (parameters.has('history')) await seedSampleHistory(adapters, { name: parameters.get('history') });
  registerRootComponent(() => (
    <PreviewFrame>
      <App adapters={adapters} />
    </PreviewFrame>
  ));
}

renderPreview();
