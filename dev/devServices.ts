import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { Platform } from 'react-native';

import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createPreviewServices } from './preview/previewServices';

export interface DevServices extends Services {
  billing: FakeBilling;
}

/** A phone gets its real services and the fake store. A browser also needs fakes for what it lacks. */
export function createDevServices(): DevServices {
  if (Platform.OS === 'web') return createPreviewServices(window.location.search);
  return { ...createDeviceServices(), billing: createFakeBilling({ delayMs: 600 }) };
}
