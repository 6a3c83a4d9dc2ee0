import { buildProfile, buildSessionResult, getTimeDaysAgo, OTHER_PROFILE_ID } from '@test/builders';
import { goBack, openRoute } from '@test/navigateRoutes';
import { playSession } from '@test/playSession';
import { advanceTime, answerDialog, pressControl, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

const HINT = 'Charts need at least 2 sessions';

/** A session at `n` whose sound stream has `soundHits` of 8 targets. Position scores 100%. */
function buildSession(daysAgo: number, n = 2, soundHits = 8, modeId = 'classic') {
  const { session, trials } = buildSessionResult({
    profile: buildProfile({ currentN: n, modeId }),
    startTimeMs: getTimeDaysAgo(daysAgo),
  });
  const perfect = { hits: 8, misses: 0, falseAlarms: 0, correctRejections: 12, score: 1 };
  const overall = soundHits / 8;
  const perStream = [
    { ...perfect, stream: 'position' },
    { ...perfect, stream: 'audio', hits: soundHits, misses: 8 - soundHits, score: overall },
  ] as const;
  return { session: { ...session, perStream, overall, durationMs: 90_000 }, trials };
}

/** Scores 50% ten days ago, 87% yesterday, and 100% and 37% today. */
const SESSIONS = [
  buildSession(10, 5, 4),
  buildSession(1, 2, 7),
  buildSession(0, 3),
  buildSession(0, 4, 3),
];

async function renderProgress(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ url: '/progress', sessions: SESSIONS, ...options });
  // The calendar's query starts after the charts have rendered.
  await advanceTime();
  return services;
}

const getLevelChart = () => screen.getByLabelText(/^Chart of each day’s best level/);
const getScoreChart = () => screen.getByLabelText(/^Chart of each day’s average score/);
const getCalendar = () => screen.getByLabelText(/^Calendar/);

function stepBack(element: ReturnType<typeof getCalendar>) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
}

describe('figures', () => {
  test.each([
    { range: '30 days', labels: ['Best level: 5-back', 'Sessions: 4', 'Time trained: 6 min'] },
    { range: '7 days', labels: ['Best level: 4-back', 'Sessions: 3', 'Time trained: 4 min'] },
  ])('totals the sessions of $range', async ({ range, labels }) => {
    await renderProgress();

    await pressControl(range, 'radio');

    for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('marks the weakest stream', async () => {
    await renderProgress();

    expect(
      screen.getByLabelText('Sound · 68% · Weakest · 22 hits · 10 misses · 0 false alarms'),
    ).toBeOnTheScreen();
  });

  test('shows the current and the longest streak', async () => {
    await renderProgress({ sessions: [9, 8, 7, 0].map((daysAgo) => buildSession(daysAgo)) });

    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest streak: 3 days')).toBeOnTheScreen();
  });

  test('shows another mode on request', async () => {
    await renderProgress({ sessions: [...SESSIONS, buildSession(0, 6, 8, 'preset.crab-back')] });

    await pressControl('Mode: Classic');
    await pressControl('Crab-back, 1 session', 'radio');

    expect(screen.getByLabelText('Best level: 6-back')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('summarize themselves for screen readers', async () => {
    await renderProgress();

    expect(getLevelChart()).toHaveAccessibleName(
      /From 5-back to 4-back over 3 training days. Highest: 5-back.$/,
    );
    expect(getScoreChart()).toHaveAccessibleName(
      /From 50% to 68% over 3 training days. Highest: 87%.$/,
    );
  });

  test('read out the latest day at first', async () => {
    await renderProgress();

    expect(getLevelChart()).toHaveAccessibilityValue({
      text: 'Today · 2 sessions, Best 4-back, Average 3.5',
    });
  });

  test('share the day that a screen reader steps to', async () => {
    await renderProgress();

    stepBack(getLevelChart());

    expect(getScoreChart()).toHaveAccessibilityValue({
      text: /^Yesterday · 1 session, Average 87%/,
    });
  });

  test('show two sessions of a single day', async () => {
    await renderProgress({ sessions: [buildSession(0, 2), buildSession(0, 3)] });

    expect(getLevelChart()).toHaveAccessibleName(/3-back on 1 training day.$/);
  });
});

describe('calendar', () => {
  test('reads out a day without sessions', async () => {
    await renderProgress();

    stepBack(getCalendar());
    stepBack(getCalendar());

    expect(getCalendar()).toHaveAccessibilityValue({ text: 'Saturday 9 January · No sessions' });
  });

  test("ends an earlier page on the last weekday of the locale's week", async () => {
    await renderProgress({
      sessions: [buildSession(900)],
      services: { getLocaleSettings: () => ({ uses24HourClock: false, firstWeekday: 0 }) },
    });

    await pressControl('Earlier weeks');

    expect(getCalendar()).toHaveAccessibilityValue({ text: /^Sat / });
  });
});

describe('with too few sessions', () => {
  test('offers to start the first one', async () => {
    await renderProgress({ sessions: [] });

    await pressControl('Start a session');

    expect(screen).toHavePathname('/session');
  });

  test('shows the hint after one session', async () => {
    await renderProgress({ sessions: [buildSession(0)] });

    expect(screen.getByText('One more session of Classic and they appear here.')).toBeOnTheScreen();
  });

  test('says so when the active mode was never played', async () => {
    await renderProgress({
      isPremium: true,
      profiles: [buildProfile({ modeId: 'preset.crab-back' })],
    });

    expect(screen.getByText('You haven’t played Crab-back yet.')).toBeOnTheScreen();
  });

  test('offers all time when only the range is empty', async () => {
    await renderProgress({ sessions: [buildSession(41), buildSession(40)] });

    await pressControl('Show all time');

    expect(getLevelChart()).toHaveAccessibleName(/over 2 training days/);
  });
});

describe('updates', () => {
  test('after a session', async () => {
    const services = await renderProgress({ sessions: [buildSession(1)] });

    await openRoute('/session');
    await playSession(services);
    await goBack();

    expect(getLevelChart()).toHaveAccessibleName(/over 2 training days/);
  });

  test('after a deletion', async () => {
    const sessions = [buildSession(1), buildSession(0)];
    const services = await renderProgress({ sessions });

    await openRoute(`/history/${sessions[0].session.id}`);
    await pressControl('Delete session');
    await answerDialog(services, true);

    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test('after a profile switch', async () => {
    const profiles = [buildProfile(), buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' })];
    await renderProgress({ isPremium: true, profiles });

    await openRoute('/profiles');
    await pressControl(/^Evening,/, 'radio');
    await goBack();

    expect(screen.getByText('Your progress starts here')).toBeOnTheScreen();
  });

  test('at midnight', async () => {
    await renderProgress({ nowMs: getTimeDaysAgo(0, 23, 59) });

    await advanceTime(60_000);
    await advanceTime();

    expect(getLevelChart()).toHaveAccessibilityValue({ text: /^Yesterday · 2 sessions/ });
  });

  test('on Retry after a failed query', async () => {
    const services = await renderProgress();
    services.storage.setFailure((statement) => statement.includes('daily_totals'));
    await pressControl('7 days', 'radio');

    services.storage.clearFailure();
    await pressControl('Retry');

    expect(screen.getByLabelText('Sessions: 3')).toBeOnTheScreen();
  });
});

describe('with a wrong device clock', () => {
  test('all time includes sessions dated decades before and after today', async () => {
    await renderProgress({ sessions: [buildSession(21_000), buildSession(-80_000)] });

    await pressControl('All', 'radio');

    expect(getLevelChart()).toHaveAccessibleName(/over 2 training days/);
  });

  test('the sessions stay available after a reset to 1970', async () => {
    await renderProgress({ nowMs: 0 });

    await pressControl('Show all time');

    expect(screen.getByLabelText('Sessions: 4')).toBeOnTheScreen();
  });
});
