import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { Platform } from 'react-native';

import { createFakeBilling, type FakeBilling } from './billing.fake';
import { shareSqlConnection } from './panel/sharedSqlConnection';
import { createPreviewServices } from './preview/previewServices';

export interface DevServices extends Services {
  billing: FakeBilling;
}

/** A phone gets its real services and the fake store. A browser also needs fakes for what it lacks. */
export function createDevServices(): DevServices {
  const services =
    Platform.OS === 'web'
      ? createPreviewServices(window.location.search)
      : { ...createDeviceServices(), billing: createFakeBilling({ delayMs: 600 }) };
  return { ...services, openSqlConnection: shareSqlConnection(services.openSqlConnection) };
}
