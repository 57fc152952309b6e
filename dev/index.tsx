import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { browserAdapters } from './stand-ins/browserAdapters';
import { TestLogins } from './TestLogins';
import { App } from '../src/App';
import { nativeAdapters } from '../src/services/native/nativeAdapters';

const adapters = Platform.OS === 'web' ? browserAdapters : nativeAdapters;

registerRootComponent(() => <App adapters={adapters} signInAccessory={TestLogins} />);
