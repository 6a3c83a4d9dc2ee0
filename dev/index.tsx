import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';
import { createDevServices } from './devServices';

const services = createDevServices();

registerRootComponent(() => <DevApp services={services} />);
