import { registerRootComponent } from 'expo';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters.js';
import { excludeDocumentsFromBackup } from './src/adapters/excludeDocumentsFromBackup.js';
import { App } from './src/App.js';

const adapters = createPhoneAdapters({ relayUrl: process.env.EXPO_PUBLIC_RELAY_URL });

excludeDocumentsFromBackup();
registerRootComponent(() => <App adapters={adapters} />);
