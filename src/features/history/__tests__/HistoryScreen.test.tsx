import { FIXTURE_TEXT } from '@test/backupFiles';
import { buildProfile, buildSessionResult, getTimeDaysAgo, OTHER_PROFILE_ID } from '@test/builders';
import { goBack, openRoute } from '@test/navigateRoutes';
import { advanceTime, answerDialog, pressControl, renderApp } from '@test/renderApp';
import { buildScriptedSession, LETTERS, SCRIPTED_SESSION_ID } from '@test/scriptedSession';
import { fireEvent, screen } from 'expo-router/testing-library';

import { HISTORY_PAGE_SIZE } from '@/data/historyQueries';
import { createRange } from '@/domain/arrays';

const { H, K, L, R } = LETTERS;

const OTHER_PROFILE = buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' });
const CRAB_PROFILE = buildProfile({ modeId: 'preset.crab-back' });

function queryRows() {
  return screen.queryAllByRole('button', { name: /-back, .*%/ });
}

async function chooseFilter(chipName: RegExp, optionName: string | RegExp) {
  await pressControl(chipName);
  await pressControl(optionName, 'radio');
}

async function requestFirstRowDeletion() {
  fireEvent(queryRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();
}

describe('the list', () => {
  test('groups sessions under day headers with their counts', async () => {
    const sessions = [0, 1, 1].map((daysAgo) =>
      buildSessionResult({ startTimeMs: getTimeDaysAgo(daysAgo) }),
    );

    await renderApp({ url: '/history', sessions });

    expect(
      screen.getAllByRole('heading', { name: /session/ }).map(({ props }) => props.children),
    ).toEqual(['Today · 1 session', 'Yesterday · 2 sessions']);
  });

  test('shows the empty state without sessions', async () => {
    await renderApp({ url: '/history' });

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('offers Retry when the first page fails', async () => {
    const services = await renderApp({ sessions: [buildSessionResult()] });
    services.storage.setFailure((statement) => statement.includes('FROM sessions'));
    await pressControl('History');

    services.storage.clearFailure();
    await pressControl('Retry');

    expect(screen.getByText('Today · 1 session')).toBeOnTheScreen();
  });

  test('offers Retry when a later page fails', async () => {
    const sessions = [
      buildSessionResult({ startTimeMs: getTimeDaysAgo(1) }),
      ...createRange(HISTORY_PAGE_SIZE).map(() => buildSessionResult()),
    ];
    const services = await renderApp({ sessions });
    services.storage.setFailure((statement) => statement.includes('session_key) <'));
    await pressControl('History');
    await advanceTime();

    services.storage.clearFailure();
    await pressControl('Retry');

    expect(screen.getByText('Yesterday · 1 session')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  const twoProfiles = {
    url: '/history',
    isPremium: true,
    profiles: [buildProfile(), OTHER_PROFILE],
    sessions: [
      buildSessionResult(),
      buildSessionResult({ profile: CRAB_PROFILE }),
      buildSessionResult({ profile: OTHER_PROFILE }),
    ],
  };

  test('start on the active profile', async () => {
    await renderApp({ ...twoProfiles, preferences: { activeProfileId: OTHER_PROFILE_ID } });

    expect(queryRows()).toHaveLength(1);
  });

  test('name the profile of each row when all profiles are shown', async () => {
    await renderApp(twoProfiles);

    await chooseFilter(/^Profile:/, 'All profiles');

    expect(screen.getByText('9:00 · Evening')).toBeOnTheScreen();
  });

  test('narrow the list to one mode', async () => {
    await renderApp(twoProfiles);

    await chooseFilter(/^Mode:/, 'Crab-back, 1 session');

    expect(queryRows()).toEqual([screen.getByRole('button', { name: /^Crab-back 2-back/ })]);
  });

  test('can be cleared when nothing matches', async () => {
    await renderApp(twoProfiles);
    await chooseFilter(/^Mode:/, /^Crab-back/);
    await chooseFilter(/^Profile:/, 'Evening');

    await pressControl('Show all sessions');

    expect(queryRows()).toHaveLength(3);
  });
});

describe('a covered list updates', () => {
  test('after an import', async () => {
    const profiles = [buildProfile({ id: JSON.parse(FIXTURE_TEXT).profiles[0].id })];
    const services = await renderApp({ url: '/history', isPremium: true, profiles });
    services.fileTransfer.setFileChoice({ content: FIXTURE_TEXT });

    await openRoute('/settings/backup');
    await pressControl(/^Choose a file/);
    await pressControl('Merge');
    await goBack();

    expect(queryRows()).toHaveLength(3);
  });

  test('after a profile switch', async () => {
    await renderApp({
      url: '/history',
      isPremium: true,
      profiles: [buildProfile(), OTHER_PROFILE],
      sessions: [buildSessionResult()],
    });

    await openRoute('/profiles');
    await pressControl(/^Evening,/, 'radio');
    await goBack();

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('deleting from the list', () => {
  const oneSession = { url: '/history', sessions: [buildSessionResult()] };

  test('removes the session after the confirmation', async () => {
    const services = await renderApp(oneSession);
    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));

    await answerDialog(services, true);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('keeps the session when the confirmation is cancelled', async () => {
    const services = await renderApp(oneSession);
    await requestFirstRowDeletion();

    await answerDialog(services, false);

    expect(await services.storage.countRows('sessions')).toBe(1);
  });

  test('keeps the level that the session raised', async () => {
    const services = await renderApp({ ...oneSession, profiles: [buildProfile({ currentN: 3 })] });
    await requestFirstRowDeletion();
    await answerDialog(services, true);

    await pressControl('Close');

    expect(screen.getByText('No sessions yet — start at 3-back.')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const services = await renderApp(oneSession);
    services.storage.setFailure((statement) => statement.startsWith('DELETE'));
    await requestFirstRowDeletion();

    await answerDialog(services, true);

    expect(screen.getByText(/Nothing was changed/)).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  // Position: a hit at trial 3 and a miss at trial 4. Sound: a false alarm on a lure at trial 5.
  const sessions = [
    buildScriptedSession({
      modeId: 'classic',
      n: 2,
      channels: { position: [0, 1, 0, 1, 2], audio: [H, K, L, R, R] },
      responseMs: { position: { 2: 612 }, audio: { 4: 800 } },
    }),
  ];
  const url = `/history/${SCRIPTED_SESSION_ID}`;

  test.each([
    'Score: Position 50%, Sound 0%',
    'Misses: Position 1, Sound 0',
    'Reaction time: Position 612 ms, Sound none',
    'Sensitivity (d′): Position 0.7, Sound 0.3',
    'Sound set: Letters',
    'Trial 1. Position: Top left, not scored. Sound: H, not scored',
    'Trial 5. Position: Top right, correct pass. Sound: R, false alarm, 800 ms, R was 1 back, not 2',
  ])('shows "%s"', async (label) => {
    await renderApp({ url, sessions });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('filters the log to the trials with a mistake', async () => {
    await renderApp({ url, sessions });

    await pressControl('Mistakes (2)', 'radio');

    expect(screen.getAllByLabelText(/^Trial \d/)).toEqual([
      screen.getByLabelText(/^Trial 4/),
      screen.getByLabelText(/^Trial 5/),
    ]);
  });

  test('returns to the updated list after a deletion', async () => {
    const services = await renderApp({ url: '/history', sessions });
    await pressControl(/^Classic 2-back/);
    await pressControl('Delete session');

    await answerDialog(services, true);

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  test('shows the not-found state for an unknown id', async () => {
    await renderApp({ url: '/history/unknown', sessions });

    expect(screen.getByText('Session not found')).toBeOnTheScreen();
  });
});
