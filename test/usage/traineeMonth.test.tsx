import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '@dev/billing.fake';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getMode } from '@/domain/modes';

import { getTimeDaysAgo } from '../builders';
import type { FakeServices } from '../fakeServices';
import { advanceToNextStimulus, playSession } from '../playSession';
import { answerDialog, pressControl, renderApp, restartApp } from '../renderApp';
import { openRoute, settleApp, waitInBackground } from './appDriver';
import { expectConsistentDatabase } from './walkInvariants';

const MINUTE_MS = 60_000;
const TIMEOUT_MS = 5 * MINUTE_MS;

/** Accuracy of the first stream: a perfect score, or one that counts as low. */
const PERFECT = 1;
const LOW = 0;

function advanceToDay(services: FakeServices, dayNumber: number, hour = 18, minute = 0) {
  return waitInBackground(services, getTimeDaysAgo(1 - dayNumber, hour, minute) - Date.now());
}

async function startSession() {
  await pressControl('Start');
  if (screen.queryByRole('button', { name: 'Begin' })) await pressControl('Begin');
}

async function finishSession(services: FakeServices, modeId: string, accuracy: number) {
  const [firstStream] = getMode(modeId).streams;
  await playSession(services, { modeId, accuracy: { [firstStream]: accuracy } });
  await pressControl('Home');
}

async function trainOnDays(
  services: FakeServices,
  dayNumbers: number[],
  modeId: string,
  accuracy: number,
) {
  for (const dayNumber of dayNumbers) {
    await advanceToDay(services, dayNumber);
    await startSession();
    await finishSession(services, modeId, accuracy);
  }
}

async function shortenSessions() {
  await pressControl(/^Mode settings/);
  fireEvent.changeText(screen.getByLabelText('Base trials'), '10');
  fireEvent.changeText(screen.getByLabelText('Extra per level'), '0');
  await pressControl('Save');
}

async function chooseMode(rowName: RegExp, ...variantNames: string[]) {
  await pressControl('Modes');
  await pressControl(rowName);
  for (const name of variantNames) await pressControl(name, 'radio');
  await pressControl('Use this mode');
}

async function switchProfile(name: RegExp) {
  await pressControl(/^Profiles/);
  await pressControl(name, 'radio');
  await pressControl('Close');
}

function expectHome({ modeName, n, streak }: { modeName: string; n: number; streak: number }) {
  expect(screen.getAllByText(modeName)[0]).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^\d+-back$/ })).toHaveTextContent(`${n}-back`);
  expect(screen.getByLabelText(/day streak$/)).toHaveAccessibleName(`${streak} day streak`);
}

async function trainForFree(services: FakeServices) {
  await pressControl('Skip');
  await shortenSessions();
  await trainOnDays(services, [1, 2, 3], 'classic', PERFECT);
  expectHome({ modeName: 'Classic', n: 5, streak: 3 });

  await trainOnDays(services, [4, 5], 'classic', LOW);
  await restartApp(services);
  await trainOnDays(services, [6], 'classic', LOW);
  expectHome({ modeName: 'Classic', n: 4, streak: 6 });
}

async function trainWithInterruptions(services: FakeServices) {
  await advanceToDay(services, 7);
  await startSession();
  await advanceToNextStimulus();
  await waitInBackground(services, 6 * MINUTE_MS);
  expect(screen.getByText('Session discarded')).toBeOnTheScreen();

  await startSession();
  await pressControl('Quit');
  await answerDialog(services, true);
  await settleApp();
  expectHome({ modeName: 'Classic', n: 4, streak: 6 });

  // The session starts on day 7 and ends on day 8, so it counts for day 7.
  await advanceToDay(services, 7, 23, 58);
  await startSession();
  await waitInBackground(services, 4 * MINUTE_MS);
  await pressControl('Resume');
  await finishSession(services, 'classic', PERFECT);
  expectHome({ modeName: 'Classic', n: 5, streak: 7 });
  expect(screen.getByText('Nothing yet today')).toBeOnTheScreen();
}

async function trainPremiumModes(services: FakeServices) {
  await openRoute('/unlock');
  await pressControl(/^Buy/);
  await pressControl('Done');
  await chooseMode(/^Arithmetic, Calculate/);
  await trainOnDays(services, [8, 9], 'preset.arithmetic', PERFECT);
  await chooseMode(/^Crab-back/);
  await trainOnDays(services, [10, 11], 'preset.crab-back', PERFECT);
  await chooseMode(/^Cross-modal, Match/);
  await trainOnDays(services, [12], 'crossmodal', PERFECT);
  await chooseMode(/^Triple,/, 'Crab', '2 objects');
  await trainOnDays(services, [13], 'position-color-audio.crab.x2', PERFECT);
  await chooseMode(/^Arithmetic, Calculate/);
  expectHome({ modeName: 'Arithmetic', n: 3, streak: 13 });
}

async function trainSecondProfile(services: FakeServices) {
  await pressControl(/^Profiles/);
  await pressControl('New profile');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Evening');
  await pressControl('Create');
  await pressControl('Close');
  await shortenSessions();
  await chooseMode(/^Image pairs/);
  await trainOnDays(services, [18, 19, 20], 'preset.image-pairs', PERFECT);
  expectHome({ modeName: 'Image pairs', n: 5, streak: 3 });

  await switchProfile(/^Me,/);
  expectHome({ modeName: 'Arithmetic', n: 3, streak: 0 });
}

async function trainThroughRefund(services: FakeServices) {
  await advanceToDay(services, 26);
  await startSession();
  await act(async () => services.billing.refundPurchase());
  await finishSession(services, 'preset.arithmetic', PERFECT);
  expectHome({ modeName: 'Classic', n: 4, streak: 1 });

  await trainOnDays(services, [27, 28], 'classic', PERFECT);
  expectHome({ modeName: 'Classic', n: 6, streak: 3 });
}

/** Buys again to export, and returns the services of the new phone. */
async function moveToNewPhone({ fileTransfer }: FakeServices) {
  await openRoute('/unlock');
  await pressControl(/^Buy/);
  await openRoute('/settings/backup');
  await pressControl(/^All data/);
  screen.unmount();

  const services = await renderApp({
    profiles: [],
    nowMs: Date.now(),
    services: { billing: createFakeBilling({ purchaseState: 'restorable' }), createId: randomUUID },
  });
  await pressControl('Skip');
  await openRoute('/unlock');
  await pressControl(/^Restore/);
  await openRoute('/settings/backup');
  services.fileTransfer.setFileChoice({ content: fileTransfer.sharedFiles[0].text });
  await pressControl(/^Choose a file/);
  await pressControl('Merge');
  await restartApp(services);
  return services;
}

test(
  'keeps levels, streaks and sessions through a month that ends on a new phone',
  async () => {
    const oldPhone = await renderApp({ profiles: [] });
    await trainForFree(oldPhone);
    await trainWithInterruptions(oldPhone);
    await trainPremiumModes(oldPhone);
    await trainSecondProfile(oldPhone);
    await trainThroughRefund(oldPhone);

    const newPhone = await moveToNewPhone(oldPhone);
    await switchProfile(/^Me \(2\),/);
    await trainOnDays(newPhone, [29, 30], 'classic', PERFECT);

    expectHome({ modeName: 'Classic', n: 8, streak: 5 });
    await pressControl(/^Profiles/);
    expect(screen.getByRole('radio', { name: /^Me \(2\),/ })).toHaveTextContent(/18 sessions/);
    expect(screen.getByRole('radio', { name: /^Evening,/ })).toHaveTextContent(
      /5-back.*3 sessions/,
    );
    await expectConsistentDatabase(newPhone);
  },
  TIMEOUT_MS,
);
