import { createFakeBilling, type FakeBillingOptions } from '@dev/billing.fake';
import { buildProfile } from '@test/builders';
import { playSession } from '@test/playSession';
import { advanceTime, pressControl, renderApp, restartApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

const BUY = 'Buy for $4.99';
const RESTORE = 'Restore purchase';
const UNAVAILABLE = 'Store unavailable, try later.';
const UNLOCKED = 'Premium is unlocked';

function renderUnlock(options: Partial<FakeBillingOptions> = {}) {
  return renderApp({ url: '/unlock', services: { billing: createFakeBilling(options) } });
}

function expectNotice(title: string) {
  expect(screen.getByRole('alert')).toHaveTextContent(title);
}

test('lists the size of the workshop', async () => {
  await renderUnlock();

  expect(screen.getByText('110 variants and 3 presets')).toBeOnTheScreen();
});

test('shows a busy button until the price arrives', async () => {
  await renderUnlock({ delayMs: 500 });
  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();

  await advanceTime(500);

  expect(screen.getByRole('button', { name: BUY })).not.toBeBusy();
});

test('disables Restore while a purchase runs', async () => {
  const { billing } = await renderUnlock();
  billing.setOptions({ delayMs: 500 });

  await pressControl(BUY);

  expect(screen.getByRole('button', { name: RESTORE })).toBeDisabled();
});

test('confirms a purchase', async () => {
  await renderUnlock();

  await pressControl(BUY);

  expectNotice(UNLOCKED);
});

test('stays unlocked after a restart without a connection', async () => {
  const services = await renderUnlock();
  await pressControl(BUY);
  services.billing.setOptions({ outcome: 'error' });

  await restartApp(services, '/unlock');

  expectNotice(UNLOCKED);
});

test('shows a waiting note for a pending purchase', async () => {
  await renderUnlock({ outcome: 'pending' });

  await pressControl(BUY);

  expectNotice('Waiting for approval');
});

test('unlocks when a pending purchase is approved', async () => {
  const { billing } = await renderUnlock({ outcome: 'pending' });
  await pressControl(BUY);

  await act(async () => billing.approvePurchase());
  await advanceTime();

  expectNotice(UNLOCKED);
});

test.each([BUY, RESTORE])('shows no message when "%s" is cancelled', async (label) => {
  await renderUnlock({ outcome: 'cancelled' });

  await pressControl(label);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: label })).not.toBeBusy();
});

test('says when there is nothing to restore', async () => {
  await renderUnlock();

  await pressControl(RESTORE);

  expectNotice('Nothing to restore');
});

test('confirms a restored purchase', async () => {
  await renderUnlock({ purchaseState: 'restorable' });

  await pressControl(RESTORE);

  expectNotice('Purchase restored');
});

test('says when the account already owns premium', async () => {
  await renderUnlock({ purchaseState: 'restorable' });

  await pressControl(BUY);

  expectNotice('You already own Premium');
});

test.each([BUY, RESTORE])('says that the store is unavailable when "%s" fails', async (label) => {
  const { billing } = await renderUnlock();
  billing.setOptions({ outcome: 'error' });

  await pressControl(label);

  expectNotice(UNAVAILABLE);
});

test('says that the store is unavailable when the price takes 15 s', async () => {
  await renderUnlock({ outcome: 'timeout' });

  await advanceTime(15_000);

  expectNotice(UNAVAILABLE);
});

test('offers Buy again after a purchase times out', async () => {
  const { billing } = await renderUnlock();
  billing.setOptions({ outcome: 'timeout' });
  await pressControl(BUY);

  await advanceTime(15_000);

  expectNotice(UNAVAILABLE);
  expect(screen.getByRole('button', { name: BUY })).not.toBeBusy();
});

test('loads the price on Try again', async () => {
  const { billing } = await renderUnlock({ outcome: 'error' });
  expectNotice(UNAVAILABLE);
  billing.setOptions({ outcome: 'success' });

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: BUY })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('restores a purchase after the price failed to load', async () => {
  const { billing } = await renderUnlock({ outcome: 'error', purchaseState: 'restorable' });
  billing.setOptions({ outcome: 'success' });

  await pressControl(RESTORE);

  expectNotice('Purchase restored');
});

test('finishes an unsaved purchase without the store', async () => {
  const { billing, storage } = await renderUnlock();
  storage.setFailure((statement) => statement.includes('INTO entitlement'));
  await pressControl(BUY);
  expectNotice('Couldn’t save your purchase');
  storage.clearFailure();
  billing.setOptions({ outcome: 'error' });

  await pressControl('Finish unlocking');

  expectNotice(UNLOCKED);
});

test('offers Buy again after a refund', async () => {
  const { billing } = await renderUnlock();
  await pressControl(BUY);

  await act(async () => billing.refundPurchase());
  await advanceTime();

  expect(screen.getByRole('button', { name: BUY })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('lets a session in a premium mode finish after a refund', async () => {
  const modeId = 'position-color-audio';
  const services = await renderApp({
    isPremium: true,
    profiles: [buildProfile({ modeId, settings: { trialsBase: 10, trialsPerN: 0, gridSize: 4 } })],
    preferences: { explainedModeIds: [modeId] },
  });
  await pressControl('Start');
  setTimeout(services.billing.refundPurchase, 10_000);

  await playSession(services, { modeId });

  const rows = await services.storage.rawConnection.select(
    `SELECT sessions.mode_id AS sessionModeId, overall, profiles.mode_id AS profileModeId
     FROM sessions JOIN profiles ON profiles.id = profile_id`,
  );
  expect(rows).toEqual([{ sessionModeId: modeId, overall: 1, profileModeId: 'classic' }]);
});
