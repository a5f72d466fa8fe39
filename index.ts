import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createDeviceServices } from '@/src/adapters';

// app.config.ts fails a release build without this setting, so only a debug build can throw here.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl)
  throw new Error('EXPO_PUBLIC_SERVER_URL is not set; start Metro with `npm run dev`');

const services = createDeviceServices(serverUrl);

registerRootComponent(() => createElement(App, { services }));
