import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';

import type { FakeServices } from './fakeServices';
import { advanceTime } from './renderApp';
import {
  createScriptedPlayer,
  OPERATOR_LABEL,
  REACTION_MS,
  TILE_LABEL,
  type PlayOptions,
} from './scriptedPlayer';

const TOUCHES_DOWN_EVENT_TYPE = 1;

function readLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props['aria-label']);
}

function isTileShown() {
  return readLabels(TILE_LABEL).length > 0;
}

function advanceToNextTimer() {
  return act(() => jest.advanceTimersToNextTimerAsync());
}

/** Advances to the next onset. Resolves false if the session pauses or ends first. */
export async function advanceToNextStimulus() {
  while (isTileShown()) await advanceToNextTimer();
  while (screen.queryByTestId('stage')) {
    await advanceToNextTimer();
    if (isTileShown()) return true;
  }
  return false;
}

/** Puts a finger on each response button at once, as the native gesture handler reports it. */
export function touchButtons(...labels: string[]) {
  act(() => {
    for (const label of labels) {
      const { handlerTag } = getByGestureTestId(label);
      DeviceEventEmitter.emit('onGestureHandlerEvent', {
        handlerTag,
        eventType: TOUCHES_DOWN_EVENT_TYPE,
      });
    }
  });
}

/**
 * Plays from the countdown to the end, knowing only what is on screen and what the fake player
 * played. Returns the trial count.
 */
export async function playSession(services: FakeServices, options: PlayOptions = {}) {
  const n =
    options.n ?? parseInt(screen.getByRole('heading', { name: /^\d+-back$/ }).props.children);
  const choosePresses = createScriptedPlayer({ ...options, n });
  const { playbacks } = services.soundPlayer;
  let heardCount = playbacks.length;
  let trialCount = 0;
  while (await advanceToNextStimulus()) {
    const presses = choosePresses({
      tileLabels: readLabels(TILE_LABEL),
      operatorLabel: readLabels(OPERATOR_LABEL)[0],
      clips: playbacks.slice(heardCount),
    });
    heardCount = playbacks.length;
    trialCount += 1;
    if (presses.length === 0) continue;
    await advanceTime(REACTION_MS);
    if (options.input === 'keyboard') {
      act(() => presses.forEach(({ code }) => services.keyboard.emitKeyPress(code)));
    } else {
      touchButtons(...presses.map(({ label }) => label));
    }
  }
  // One pass each for the save and the next route.
  await advanceTime();
  await advanceTime();
  return trialCount;
}
