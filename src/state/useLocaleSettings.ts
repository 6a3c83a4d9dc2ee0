import { useState } from 'react';

import type { LocaleSettings } from '@/services/locale/locale';

import { useServices } from './contexts';

/** Read once per mount, since each read is a call into native code. */
export function useLocaleSettings(): LocaleSettings {
  const [localeSettings] = useState(useServices().getLocaleSettings);
  return localeSettings;
}
