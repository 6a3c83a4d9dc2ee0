import { createSeededRandom } from '@dev/seededRandom';
import { screen } from 'expo-router/testing-library';

import { createFakeTimePicker } from '../fakes/timePicker.fake';
import type { FakeServices } from '../fakeServices';
import { renderApp } from '../renderApp';
import { getPathname, getRouteStack, isStageShown, settleApp } from './appDriver';
import type { Action, Walk } from './walk';
import { chooseAction } from './walkActions';
import {
  expectConsistentDatabase,
  expectNoLeakedPlayer,
  expectNoLockedChoice,
  expectNoLostSession,
  expectUsableScreen,
  selectStoredSessions,
} from './walkInvariants';

// A long walk: WALK_ACTION_COUNT=5000 WALK_SEED=2 npx jest randomWalk --selectProjects ios
const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 150);
const SEED = Number(process.env.WALK_SEED ?? 1);
const TIMEOUT_MS = 120_000 + ACTION_COUNT * 1000;
const REPORTED_ACTION_COUNT = 25;

function isSessionPlaying() {
  return getPathname() === '/session' && isStageShown();
}

/** Resolves whether `action` finished a session. Jest itself fails on an unhandled rejection. */
async function performAndCheck(services: FakeServices, action: Action) {
  const sessionsBefore = await selectStoredSessions(services);
  const wasPlaying = isSessionPlaying();
  await action.perform();
  await settleApp();
  const sessionsAfter = await selectStoredSessions(services);
  const hasFinishedSession = action.isWait && wasPlaying && !isSessionPlaying();

  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
  expectUsableScreen();
  expectNoLeakedPlayer(services);
  expectNoLostSession(sessionsBefore, sessionsAfter, action.confirmedTitle);
  if (hasFinishedSession) expect(sessionsAfter).toHaveLength(sessionsBefore.length + 1);
  await expectNoLockedChoice(services);
  await expectConsistentDatabase(services);
  // The mocks of native modules would keep every render's arguments in memory.
  jest.clearAllMocks();
  return hasFinishedSession;
}

/** Returns the number of actions that ended on each route, and of sessions played to the end. */
async function runWalk(walk: Walk) {
  const actionLog: string[] = [];
  const routeCounts: Record<string, number> = {};
  let finishedSessionCount = 0;
  try {
    while (actionLog.length < ACTION_COUNT) {
      const action = chooseAction(walk);
      actionLog.push(`${actionLog.length + 1}. ${action.description}`);
      const hasFinishedSession = await performAndCheck(walk.services, action);
      const routeName = getRouteStack().at(-1);
      routeCounts[routeName] = (routeCounts[routeName] ?? 0) + 1;
      if (hasFinishedSession) finishedSessionCount += 1;
    }
  } catch (error) {
    const lastActions = actionLog.slice(-REPORTED_ACTION_COUNT).join('\n');
    throw new Error(`WALK_SEED=${SEED} failed after:\n${lastActions}\n\n${error.stack}`);
  }
  return { routeCounts, finishedSessionCount };
}

test(
  `keeps every invariant through ${ACTION_COUNT} random actions from a fresh install`,
  async () => {
    jest.spyOn(console, 'error');
    jest.spyOn(console, 'warn');
    const services = await renderApp({
      profiles: [],
      services: { timePicker: createFakeTimePicker('07:30') },
    });

    const coverage = await runWalk({
      services,
      random: createSeededRandom(SEED),
      pressCounts: new Map(),
    });
    screen.unmount();

    if (process.env.WALK_ACTION_COUNT) console.info(coverage);
    expect(coverage.finishedSessionCount).toBeGreaterThan(0);
    expect(services.soundPlayer.loadedClipCount).toBe(0);
  },
  TIMEOUT_MS,
);
