import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeAdapters } from './src/services/native/nativeAdapters';

registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
