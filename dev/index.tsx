import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/App';

import { installBrowserShims } from './preview/browserShims';
import { createPreviewServices } from './preview/services';

installBrowserShims();
const services = createPreviewServices();
globalThis.sirebookFakes = services;

function Preview(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(Preview);
