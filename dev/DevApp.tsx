import { openDatabase } from '@/data/database';
import { Root } from '@/Root';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DevServices } from './devServices';
import { DevPanel } from './panel/DevPanel';
import { replaceSampleProfile } from './panel/sampleProfile';

/** An automated browser, as in screenshots and benchmarks, gets the panel only with `?panel=1`. */
const HAS_PANEL =
  Platform.OS !== 'web' ||
  !navigator.webdriver ||
  new URLSearchParams(window.location.search).get('panel') === '1';

export function DevApp({ services }: { services: DevServices }): ReactElement {
  const [isAppMounted, setIsAppMounted] = useState(true);

  /** The app reads profiles and preferences when it mounts, so it is unmounted for the write. */
  async function loadSampleData(): Promise<void> {
    setIsAppMounted(false);
    try {
      const database = await openDatabase(await services.openSqlConnection());
      const nowMs = services.clock.getWallTimeMs();
      await database.runTransaction((sql) => replaceSampleProfile(sql, nowMs));
    } finally {
      setIsAppMounted(true);
    }
  }

  return (
    <>
      {isAppMounted && <Root services={services} />}
      {HAS_PANEL && <DevPanel billing={services.billing} onLoadSampleData={loadSampleData} />}
    </>
  );
}
