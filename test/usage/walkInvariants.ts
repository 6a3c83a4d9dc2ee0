import { selectEntitlement } from '@/data/entitlementRepository';
import { selectProfiles } from '@/data/profileRepository';
import { commonStrings } from '@/i18n/commonStrings';
import { historyStrings } from '@/i18n/historyStrings';
import { profileStrings } from '@/i18n/profileStrings';
import { rootStrings } from '@/i18n/rootStrings';
import { settingsStrings } from '@/i18n/settingsStrings';

import type { FakeServices } from '../fakeServices';
import { getPathname, getReachableElements, queryEnabledControls } from './appDriver';

interface StoredSession {
  id: string;
  profileName: string;
}

/** The walk injects no fault, so none of these may appear. */
const FAILURE_TEXTS = [
  rootStrings.crashTitle,
  rootStrings.openFailedTitle,
  commonStrings.loadFailedTitle,
  commonStrings.saveFailed,
];
const PATHNAMES_WITH_SOUND = ['/session', '/tutorial', '/mode-settings', '/settings'];

export function selectStoredSessions({ storage }: FakeServices) {
  return storage.rawConnection.select<StoredSession>(
    'SELECT s.id, p.name AS profileName FROM sessions s JOIN profiles p ON p.id = s.profile_id',
  );
}

export function expectUsableScreen() {
  const texts = getReachableElements().map(({ props }) => props.children);
  expect(FAILURE_TEXTS.filter((text) => texts.includes(text))).toEqual([]);
  expect(queryEnabledControls().length).toBeGreaterThan(0);
}

export function expectNoLeakedPlayer({ soundPlayer }: FakeServices) {
  if (!PATHNAMES_WITH_SOUND.includes(getPathname())) expect(soundPlayer.loadedClipCount).toBe(0);
}

/** Only a confirmed deletion removes sessions, and only those that its dialog names. */
export function expectNoLostSession(
  before: StoredSession[],
  after: StoredSession[],
  confirmedTitle: string | undefined,
) {
  const remainingIds = new Set(after.map(({ id }) => id));
  const removed = before.filter(({ id }) => !remainingIds.has(id));
  if (confirmedTitle === historyStrings.deleteTitle) {
    expect(removed).toHaveLength(1);
  } else if (confirmedTitle === settingsStrings.deleteAllTitle) {
    expect(after).toEqual([]);
  } else {
    expect(removed).toEqual(
      before.filter(
        ({ profileName }) => confirmedTitle === profileStrings.deleteTitle(profileName),
      ),
    );
  }
}

export async function expectNoLockedChoice({ storage: { rawConnection } }: FakeServices) {
  if ((await selectEntitlement(rawConnection))?.premium) return;
  for (const profile of await selectProfiles(rawConnection)) {
    expect(profile).toMatchObject({
      modeId: 'classic',
      settings: { gridSize: 3, soundSetId: 'letters' },
    });
  }
}

export async function expectConsistentDatabase({ storage: { rawConnection } }: FakeServices) {
  const select = (statement: string) => rawConnection.select(statement);
  expect(await select('PRAGMA foreign_key_check')).toEqual([]);
  expect(
    await select(`SELECT id FROM sessions s
      WHERE trial_count != (SELECT count(*) FROM trials t WHERE t.session_key = s.session_key)`),
  ).toEqual([]);
  expect(
    await select(`SELECT profile_id, local_date, mode_id, session_count, max_n, duration_ms
      FROM daily_totals ORDER BY 1, 2, 3`),
  ).toEqual(
    await select(`SELECT profile_id, local_date, mode_id,
        count(*) AS session_count, max(n) AS max_n, sum(duration_ms) AS duration_ms
      FROM sessions GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`),
  );
}
