import type { CDPSession, Page } from '@playwright/test';
import {
  createScriptedPlayer,
  OPERATOR_LABEL,
  REACTION_MS,
  type PlayOptions,
} from '@test/scriptedPlayer';

import { getSoundSet } from '@/domain/soundSets';
import type { Clip } from '@/services/sound/soundPlayer';

interface RecordedTrial {
  /** When the tiles became visible in the document. */
  renderTimeMs: number;
  tileLabels: string[];
  playbacks: { url: string; timeMs: number }[];
}

declare global {
  interface Window {
    recordedTrials: RecordedTrial[];
  }
}

/** Runs in the page. Records each stimulus as it is rendered, with the clips heard since the last. */
function recordTrials() {
  const playbacks: RecordedTrial['playbacks'] = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (this.volume > 0) playbacks.push({ url: this.src, timeMs: performance.now() });
    return play.call(this);
  };
  window.recordedTrials = [];
  let wasTileShown = false;
  new MutationObserver(() => {
    const renderTimeMs = performance.now();
    const tileLabels = [...document.querySelectorAll('[role=img][aria-label^=Tile]')]
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => element.ariaLabel ?? '');
    const isTileShown = tileLabels.length > 0;
    if (isTileShown && !wasTileShown) {
      window.recordedTrials.push({ renderTimeMs, tileLabels, playbacks: playbacks.splice(0) });
    }
    wasTileShown = isTileShown;
  }).observe(document, { subtree: true, attributeFilter: ['aria-hidden'] });
}

/** Call it before `page.goto`. */
export async function installTrialRecorder(page: Page) {
  await page.addInitScript(recordTrials);
}

/** The count starts once the clips have loaded. */
export function waitForCountdown(page: Page) {
  return page
    .getByText(/^[123]Get ready$/)
    .last()
    .waitFor();
}

interface BrowserPlayOptions extends PlayOptions {
  /** Steps the clock of `page.clock`, which plays a session in seconds. */
  isClockPaused?: boolean;
}

/** Resolves null if the session pauses or ends first. */
async function waitForTrial(page: Page, recordIndex: number, advanceTime: () => Promise<void>) {
  for (;;) {
    const trial: RecordedTrial | boolean = await page.evaluate(
      (index) => window.recordedTrials[index] ?? !document.querySelector('[data-testid=stage]'),
      recordIndex,
    );
    if (trial) return typeof trial === 'boolean' ? null : trial;
    await advanceTime();
  }
}

function parseClipUrl(url: string): Clip {
  const [, soundSetId, clipName] = /sounds\/([^/]+)\/([^.]+)\./.exec(url) ?? [];
  const clipIndex = getSoundSet(soundSetId).clips.findIndex(
    (name) => name.split('.')[0] === clipName,
  );
  if (clipIndex === -1) throw new Error(`url "${url}" is not a clip of soundSets.json`);
  return { soundSetId, clipIndex };
}

/** Lands one finger on each button in a single touch event. */
async function touchTogether(page: Page, client: CDPSession, labels: string[]) {
  const touchPoints = await Promise.all(
    labels.map(async (name, id) => {
      const box = await page.getByRole('button', { name, exact: true }).boundingBox();
      if (!box) throw new Error(`button "${name}" is not visible`);
      return { id, x: box.x + box.width / 2, y: box.y + box.height / 2 };
    }),
  );
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/**
 * Plays from the countdown to the end, knowing only what is on screen and what is played. Needs
 * `installTrialRecorder`. Returns what it saw, heard and pressed in each trial.
 */
export async function playSession(page: Page, options: BrowserPlayOptions = {}) {
  const advanceTime = () =>
    options.isClockPaused ? page.clock.runFor(REACTION_MS) : page.waitForTimeout(REACTION_MS);
  await page.getByTestId('stage').waitFor();
  await page.evaluate(() => (window.recordedTrials = []));
  const heading = page.getByRole('heading', { name: /^\d+-back$/ });
  const n = options.n ?? parseInt(await heading.last().innerText());
  const choosePresses = createScriptedPlayer({ ...options, n });
  const client = await page.context().newCDPSession(page);
  const trials: (RecordedTrial & { pressCount: number })[] = [];

  for (;;) {
    const trial = await waitForTrial(page, trials.length, advanceTime);
    if (!trial) return trials;
    await advanceTime();
    const [operatorLabel] = await page.getByLabel(OPERATOR_LABEL).allInnerTexts();
    const presses = choosePresses({
      tileLabels: trial.tileLabels,
      operatorLabel,
      clips: trial.playbacks.map(({ url }) => parseClipUrl(url)),
    });
    const labels = presses.map(({ label }) => label);
    if (options.input === 'keyboard') {
      for (const { code } of presses) await page.keyboard.press(code);
    } else if (operatorLabel) {
      for (const label of labels) await touchTogether(page, client, [label]);
    } else if (labels.length > 0) {
      await touchTogether(page, client, labels);
    }
    trials.push({ ...trial, pressCount: labels.length });
  }
}
