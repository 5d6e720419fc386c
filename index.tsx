import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createServices } from '@services/createServices';
import { App } from '@shell/App';

import { nativeAdapters } from './src/native/nativeAdapters';

const services = createServices(nativeAdapters);

registerRootComponent(() => <App services={services} />);
