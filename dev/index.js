import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import { App } from '../src/App.js';
import { createPreviewAdapters } from './createPreviewAdapters.js';
import { PreviewFrame } from './PreviewFrame.js';
import { seedSampleDeed } from './samples/seedSampleDeed.js';
import { seedSampleHistory } from './samples/seedSampleHistory.js';

/** A browser always reports a font scale of 1, so layouts that depend on it could not be previewed. */
function simulateFontScale(fontScale) {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}

async function renderPreview() {
  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has('fontScale')) simulateFontScale(Number(parameters.get('fontScale')));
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
