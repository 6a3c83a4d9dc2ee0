import '@expo/metro-runtime';

import { Root } from '@/Root';
import { registerRootComponent } from 'expo';

import { createDevServices } from './devServices';

const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
