import { buildProfile } from '@test/builders';

import { createRange } from '../../arrays';
import { planImport } from '../importPlan';

const buildProfiles = (idPrefix, names) =>
  names.map((name, index) => buildProfile({ id: `${idPrefix}${index}`, name }));

function planProfiles(localNames, fileNames) {
  return planImport(
    { profiles: buildProfiles('file', fileNames), sessions: [] },
    { profiles: buildProfiles('local', localNames), sessionIds: [] },
  );
}

it.each([
  ['keeps a free name', ['Me'], ['Evening'], ['Evening']],
  ['appends (2) to a taken name', ['Me'], ['Me'], ['Me (2)']],
  ['compares names ignoring case', ['émile'], ['ÉMILE'], ['ÉMILE (2)']],
  ['takes the first free number', ['Me', 'Me (2)'], ['Me'], ['Me (3)']],
  ['renames a name that repeats within the file', [], ['Me', 'Me'], ['Me', 'Me (2)']],
  ['avoids a later name in the file', ['Me'], ['Me', 'Me (2)'], ['Me (3)', 'Me (2)']],
  ['shortens to 30 code points', ['🧠'.repeat(30)], ['🧠'.repeat(30)], [`${'🧠'.repeat(26)} (2)`]],
])('%s', (_behavior, localNames, fileNames, expectedNames) => {
  const { newProfiles } = planProfiles(localNames, fileNames);
  expect(newProfiles.map(({ name }) => name)).toEqual(expectedNames);
});

it('lists each rename', () => {
  expect(planProfiles(['Me'], ['Me', 'Evening']).renames).toEqual([{ from: 'Me', to: 'Me (2)' }]);
});

it.each([
  [9, false],
  [10, true],
])('with %i local profiles and 1 new one, exceedsProfileLimit is %s', (localCount, expected) => {
  const localNames = createRange(localCount).map(String);
  expect(planProfiles(localNames, ['New']).exceedsProfileLimit).toBe(expected);
});

it('does not count a profile whose id exists against the limit', () => {
  const profiles = buildProfiles('local', createRange(10).map(String));
  const plan = planImport({ profiles, sessions: [] }, { profiles, sessionIds: [] });
  expect(plan).toMatchObject({ newProfiles: [], exceedsProfileLimit: false });
});

it.each([
  ['exists', ['a', 'b'], ['b']],
  ['repeats within the file', ['a', 'a'], []],
])('skips a session whose id %s', (_condition, fileIds, sessionIds) => {
  const sessions = fileIds.map((id) => ({ id }));
  const plan = planImport({ profiles: [], sessions }, { profiles: [], sessionIds });
  expect(plan).toMatchObject({ newSessions: [{ id: 'a' }], skippedSessionCount: 1 });
});
