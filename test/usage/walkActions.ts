import { BILLING_OUTCOMES } from '@dev/billing.fake';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { router } from 'expo-router';
import { act, fireEvent } from 'expo-router/testing-library';

import { pickElement } from '@/domain/random';
import { STREAM_KEYS } from '@/features/session/shortcuts';

import { FIXTURE_TEXT } from '../backupFiles';
import { advanceTime, answerDialog, restartApp } from '../renderApp';
import {
  getControlLabel,
  getPathname,
  getReachableElements,
  isStageShown,
  openRoute,
  pressTwice,
  queryEnabledControl,
  queryEnabledControls,
  queryOpenSheet,
  waitInBackground,
} from './appDriver';
import type { Action, Walk } from './walk';

/** Returns null when the action is not possible on the current screen. */
type ActionFactory = (walk: Walk) => Action | null;

const MINUTE_MS = 60_000;
const LINK_URLS = [
  ...['/', '/session', '/results', '/modes', '/mode-settings', '/history', '/history/unknown'],
  ...['/progress', '/profiles', '/unlock', '/settings', '/settings/reminders', '/settings/backup'],
  ...['/settings/about', '/welcome', '/tutorial', '/unknown'],
];
const VALID_TEXTS = ['1', '2', '3', '10', '25', '1.5', '2,5', 'Evening', 'Zoë 🧠'];
const INVALID_TEXTS = ['', ' ', '0', '-1', '1e9', '1..2', 'me', 'a\tb', 'x'.repeat(31)];
const KEY_CODES = [...Object.values(STREAM_KEYS).map((key) => `Key${key}`), 'Digit4', 'Minus'];

/** Takes the less used of two random controls, so that long lists do not dominate the walk. */
function chooseControl({ random, pressCounts }: Walk) {
  const controls = queryEnabledControls();
  const [choice] = [pickElement(controls, random), pickElement(controls, random)]
    .map((control) => {
      const key = `"${getControlLabel(control)}" on ${getPathname()}`;
      return { control, key, pressCount: pressCounts.get(key) ?? 0 };
    })
    .sort((first, second) => first.pressCount - second.pressCount);
  pressCounts.set(choice.key, choice.pressCount + 1);
  return choice;
}

/** An action whose `event` runs synchronously, with its promise callbacks inside `act`. */
function createEventAction(description: string, event: () => void): Action {
  return { description, perform: () => act(async () => event()) };
}

const createPress: ActionFactory = (walk) => {
  const { control, key } = chooseControl(walk);
  return createEventAction(`press ${key}`, () => fireEvent.press(control));
};

const createDoublePress: ActionFactory = (walk) => {
  const { control, key } = chooseControl(walk);
  return { description: `press twice ${key}`, perform: () => pressTwice(control) };
};

/** The buttons that lead to trials, which a uniform choice reaches too rarely. */
const createStartPress: ActionFactory = () => {
  const button = queryEnabledControl(/^(Start|Begin|Resume)$/);
  if (!button) return null;
  return createEventAction(`press "${getControlLabel(button)}"`, () => fireEvent.press(button));
};

const createTextEntry: ActionFactory = ({ random }) => {
  const inputs = getReachableElements().filter(({ props }) => props.onChangeText);
  if (inputs.length === 0) return null;
  const input = pickElement(inputs, random);
  const text = pickElement(random() < 0.7 ? VALID_TEXTS : INVALID_TEXTS, random);
  return createEventAction(`type ${JSON.stringify(text)} into "${getControlLabel(input)}"`, () =>
    fireEvent.changeText(input, text),
  );
};

const createRowDeletion: ActionFactory = ({ random }) => {
  if (getPathname() !== '/history') return null;
  const rows = queryEnabledControls().filter(({ props }) => props.accessibilityActions);
  if (rows.length === 0) return null;
  const row = pickElement(rows, random);
  return createEventAction(`request deletion of "${getControlLabel(row)}"`, () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
};

const createSystemBack: ActionFactory = () => {
  const sheet = queryOpenSheet();
  if (!sheet && !router.canGoBack()) return null;
  return createEventAction('press system back', sheet?.props.onRequestClose ?? router.back);
};

const createLink: ActionFactory = ({ services, random }) => {
  const url = pickElement(LINK_URLS, random);
  return {
    description: `follow link ${url} from another app`,
    perform: () => waitInBackground(services, 0).then(() => openRoute(url)),
  };
};

const createBackgroundWait: ActionFactory = ({ services, random }) => {
  const durationMs = pickElement([0, 1, 6, 24 * 60], random) * MINUTE_MS;
  return {
    description: `wait ${durationMs} ms in the background`,
    perform: () => waitInBackground(services, durationMs),
  };
};

const createForegroundWait: ActionFactory = ({ random }) => {
  const untilMidnightMs = startOfTomorrow().getTime() - Date.now();
  const durationMs = pickElement([500, 4000, 20_000, 6 * MINUTE_MS, untilMidnightMs], random);
  return {
    description: `wait ${durationMs} ms`,
    perform: () => advanceTime(durationMs),
    isWait: true,
  };
};

const createPlaythrough: ActionFactory = ({ services, random }) => {
  if (!isStageShown()) return null;
  async function pressRandomKeys() {
    while (isStageShown()) {
      act(() => services.keyboard.emitKeyPress(pickElement(KEY_CODES, random)));
      await advanceTime(10_000);
    }
  }
  return {
    description: `play to the end on ${getPathname()}`,
    perform: pressRandomKeys,
    isWait: true,
  };
};

const createRestart: ActionFactory = ({ services, random }) => {
  const url = random() < 0.7 ? '/' : pickElement(LINK_URLS, random);
  return { description: `restart at ${url}`, perform: () => restartApp(services, url) };
};

const createOwnershipChange: ActionFactory = ({ services: { billing }, random }) =>
  random() < 0.7
    ? createEventAction('approve the purchase', billing.approvePurchase)
    : createEventAction('refund the purchase', billing.refundPurchase);

const createBillingChange: ActionFactory = ({ services: { billing }, random }) => {
  const outcome = pickElement(BILLING_OUTCOMES, random);
  const delayMs = pickElement([0, 0, 2000], random);
  return createEventAction(`set the billing outcome to ${outcome} after ${delayMs} ms`, () =>
    billing.setOptions({ outcome, delayMs }),
  );
};

const createFileChoice: ActionFactory = ({ services: { fileTransfer }, random }) => {
  const button = queryEnabledControl(/^Choose a file/);
  if (!button) return null;
  const exportedTexts = fileTransfer.sharedFiles.slice(-3).map(({ text }) => text);
  const content = pickElement([FIXTURE_TEXT, FIXTURE_TEXT.slice(0, 900), ...exportedTexts], random);
  return createEventAction(`choose a file of ${content.length} characters`, () => {
    fileTransfer.setFileChoice({ content });
    fireEvent.press(button);
  });
};

const FACTORY_WEIGHTS: [ActionFactory, number][] = [
  [createPress, 40],
  [createDoublePress, 15],
  [createStartPress, 20],
  [createTextEntry, 20],
  [createRowDeletion, 15],
  [createSystemBack, 5],
  [createLink, 8],
  [createBackgroundWait, 3],
  [createForegroundWait, 4],
  [createPlaythrough, 60],
  [createRestart, 1],
  [createOwnershipChange, 2],
  [createBillingChange, 1],
  [createFileChoice, 20],
];
const WEIGHTED_FACTORIES = FACTORY_WEIGHTS.flatMap(([factory, weight]) =>
  Array<ActionFactory>(weight).fill(factory),
);

/** A system dialog blocks the app, so an open one is answered first. */
const createDialogAnswer: ActionFactory = ({ services, random }) => {
  const confirmation = services.dialogs.getOpenConfirmation();
  if (!confirmation) return null;
  const isConfirmed = random() < 0.5;
  return {
    description: `${isConfirmed ? 'confirm' : 'cancel'} "${confirmation.title}"`,
    perform: () => answerDialog(services, isConfirmed),
    confirmedTitle: isConfirmed ? confirmation.title : undefined,
  };
};

export function chooseAction(walk: Walk): Action {
  return (
    createDialogAnswer(walk) ??
    pickElement(WEIGHTED_FACTORIES, walk.random)(walk) ??
    chooseAction(walk)
  );
}
