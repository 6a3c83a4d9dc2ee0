import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);
