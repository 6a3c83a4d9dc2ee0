import { createFakeBilling, FAKE_GRANT, type FakeBillingOptions } from '@dev/billing.fake';
import { buildProfile, buildSessionResult, NOW_MS, OTHER_PROFILE_ID } from '@test/builders';
import { createFakeServices } from '@test/fakeServices';
import { dumpDatabase, expectAtomicWrite } from '@test/faultInjection';
import { storeData, type StoredData } from '@test/storedData';

import { selectEntitlement } from '@/data/entitlementRepository';
import type { Ownership } from '@/services/billing/billing';

import { loadAppStores } from '../appStores';

const QUAD_PROFILE = buildProfile({
  modeId: 'position-color-image-audio',
  currentN: 5,
  settings: { gridSize: 5, soundSetId: 'piano' },
});

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function launchStores(billingOptions: Partial<FakeBillingOptions> = {}, data?: StoredData) {
  const services = createFakeServices({ billing: createFakeBilling(billingOptions) });
  await storeData(services.storage.rawConnection, data);
  const stores = await loadAppStores(services);
  const stopSync = stores.premiumStore.getState().startSync();
  await advanceTime();
  return {
    ...services,
    stores,
    stopSync,
    getPremiumState: stores.premiumStore.getState,
    getData: stores.dataStore.getState,
    async returnToForeground() {
      services.lifecycle.setActive(false);
      services.lifecycle.setActive(true);
      await advanceTime();
    },
    /** Holds the next ownership check. Returns the function that answers it. */
    holdOwnershipCheck() {
      let resolveOwnership: (ownership: Ownership) => void;
      jest
        .spyOn(services.billing, 'getOwnership')
        .mockReturnValueOnce(new Promise((resolve) => (resolveOwnership = resolve)));
      return async (ownership: Ownership) => {
        resolveOwnership(ownership);
        await advanceTime();
      };
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

describe('buying', () => {
  test('stores the entitlement', async () => {
    const app = await launchStores();

    await app.getPremiumState().buyPremium();

    expect(await selectEntitlement(app.storage.rawConnection)).toEqual({
      premium: true,
      ...FAKE_GRANT,
      verifiedAt: new Date(NOW_MS).toISOString(),
    });
  });

  test('finishes the purchase after the entitlement is committed', async () => {
    const app = await launchStores();
    const premiumAtFinish: boolean[] = [];
    app.billing.finishPurchase = async () => void premiumAtFinish.push(app.getData().isPremium);

    await app.getPremiumState().buyPremium();

    expect(premiumAtFinish).toEqual([true]);
  });

  test('starts one purchase for two calls', async () => {
    const app = await launchStores();

    await Promise.all([app.getPremiumState().buyPremium(), app.getPremiumState().buyPremium()]);

    expect(app.billing.callCounts.buy).toBe(1);
  });

  test('does not finish a purchase that it could not store', async () => {
    const app = await launchStores();
    app.storage.setFailure((statement) => statement === 'COMMIT');

    await app.getPremiumState().buyPremium();

    expect(app.billing.callCounts.finishPurchase).toBe(0);
  });

  test('stores an unsaved purchase on the next return to the foreground', async () => {
    const app = await launchStores();
    app.storage.setFailure((statement) => statement === 'COMMIT');
    await app.getPremiumState().buyPremium();
    app.storage.clearFailure();

    await app.returnToForeground();

    expect(app.getData().isPremium).toBe(true);
  });

  test('does not wait for finishPurchase', async () => {
    const app = await launchStores();
    app.billing.finishPurchase = () => new Promise(() => {});

    await app.getPremiumState().buyPremium();

    expect(app.getPremiumState().outcome).toBe('purchased');
  });
});

describe('timeout', () => {
  test.each(['buyPremium', 'restorePremium'] as const)('ends %s at 15 s', async (method) => {
    const app = await launchStores({ outcome: 'timeout' });
    void app.getPremiumState()[method]();

    await advanceTime(14_999);
    expect(app.getPremiumState().outcome).toBeNull();
    await advanceTime(1);
    expect(app.getPremiumState()).toMatchObject({ outcome: 'timeout', runningAction: null });
  });

  test('excludes the time in which the app is inactive', async () => {
    const app = await launchStores({ outcome: 'timeout' });
    void app.getPremiumState().buyPremium();
    await advanceTime(10_000);

    app.lifecycle.setActive(false);
    await advanceTime(600_000);
    app.lifecycle.setActive(true);

    await advanceTime(4_999);
    expect(app.getPremiumState().outcome).toBeNull();
    await advanceTime(1);
    expect(app.getPremiumState().outcome).toBe('timeout');
  });

  test('does not start while the app is inactive', async () => {
    const app = await launchStores({ outcome: 'timeout' });
    app.lifecycle.setActive(false);

    void app.getPremiumState().buyPremium();
    await advanceTime(60_000);

    expect(app.getPremiumState().runningAction).toBe('buy');
  });

  test('is cancelled by an answer', async () => {
    const app = await launchStores({ outcome: 'cancelled' });

    await app.getPremiumState().buyPremium();
    await advanceTime(15_000);

    expect(app.getPremiumState().outcome).toBeNull();
  });

  test('still unlocks on a later success', async () => {
    const app = await launchStores();
    app.billing.setOptions({ delayMs: 20_000 });

    void app.getPremiumState().buyPremium();
    await advanceTime(20_000);

    expect(app.getData().isPremium).toBe(true);
  });

  test('does not let a late answer end a newer action', async () => {
    const app = await launchStores({ outcome: 'cancelled', delayMs: 20_000 });
    void app.getPremiumState().buyPremium();
    await advanceTime(15_000);

    void app.getPremiumState().restorePremium();
    await advanceTime(5_000);

    expect(app.getPremiumState().runningAction).toBe('restore');
  });
});

describe('ownership', () => {
  test('unlocks at launch when the store knows the purchase', async () => {
    const app = await launchStores({ purchaseState: 'owned' });

    expect(app.getData().isPremium).toBe(true);
  });

  test.each(['error', 'timeout'] as const)('keeps premium after a store %s', async (outcome) => {
    const app = await launchStores({ outcome, purchaseState: 'refunded' }, { isPremium: true });

    await advanceTime(15_000);

    expect(app.getData().isPremium).toBe(true);
  });

  test('finds a refund on a return to the foreground', async () => {
    const app = await launchStores({ purchaseState: 'owned' }, { isPremium: true });
    app.billing.setOptions({ purchaseState: 'refunded' });

    await app.returnToForeground();

    expect(app.getData().isPremium).toBe(false);
  });

  test.each([
    { purchaseState: 'owned', isPremium: true },
    { purchaseState: 'refunded', isPremium: false },
    { purchaseState: 'none', isPremium: false },
  ] as const)('runs no SQL while $purchaseState is unchanged', async (scenario) => {
    const { purchaseState, isPremium } = scenario;
    const app = await launchStores({ purchaseState }, { isPremium });
    app.storage.statements.length = 0;

    await app.returnToForeground();

    expect(app.storage.statements).toEqual([]);
  });

  test('finishes an owned purchase again on each check', async () => {
    const app = await launchStores({ purchaseState: 'owned' }, { isPremium: true });

    await app.returnToForeground();

    expect(app.billing.callCounts.finishPurchase).toBe(2);
  });

  test('ignores a revocation from a check that started before the purchase', async () => {
    const app = await launchStores();
    const answerCheck = app.holdOwnershipCheck();
    await app.returnToForeground();
    await app.getPremiumState().buyPremium();

    await answerCheck({ status: 'revoked' });

    expect(app.getData().isPremium).toBe(true);
  });

  test('ignores a revocation that arrives after the timeout', async () => {
    const app = await launchStores(
      { purchaseState: 'refunded', delayMs: 20_000 },
      { isPremium: true },
    );

    await advanceTime(20_000);

    expect(app.getData().isPremium).toBe(true);
  });

  test('applies two immediate updates in their order', async () => {
    const app = await launchStores({}, { isPremium: true });

    app.billing.refundPurchase();
    app.billing.approvePurchase();
    await advanceTime();

    expect(app.getData().isPremium).toBe(true);
  });

  test('follows nothing after the sync has stopped', async () => {
    const app = await launchStores();
    app.stopSync();

    app.billing.approvePurchase();
    await app.returnToForeground();

    expect(app.getData().isPremium).toBe(false);
  });
});

describe('revocation', () => {
  const quadSession = buildSessionResult({ profile: QUAD_PROFILE });
  const premiumData = {
    isPremium: true,
    profiles: [QUAD_PROFILE, { ...QUAD_PROFILE, id: OTHER_PROFILE_ID, name: 'Evening' }],
  };

  async function refundPurchase(app: Awaited<ReturnType<typeof launchStores>>) {
    app.billing.refundPurchase();
    await advanceTime();
  }

  test('moves every profile to the free choices and keeps its n', async () => {
    const app = await launchStores({}, premiumData);

    await refundPurchase(app);

    expect(app.getData().profiles).toEqual([
      buildProfile({ currentN: 5 }),
      buildProfile({ currentN: 5, id: OTHER_PROFILE_ID, name: 'Evening' }),
    ]);
  });

  test('keeps every session and trial', async () => {
    const app = await launchStores({}, { ...premiumData, sessions: [quadSession] });

    await refundPurchase(app);

    expect(await app.storage.countRows('sessions')).toBe(1);
    expect(await app.storage.countRows('trials')).toBe(quadSession.trials.length);
  });

  test('during a session stores the same data as one after the session', async () => {
    const refundedFirst = await launchStores({}, premiumData);
    const savedFirst = await launchStores({}, premiumData);

    await refundPurchase(refundedFirst);
    await refundedFirst.stores.sessionStore.getState().saveResult(quadSession);
    await savedFirst.stores.sessionStore.getState().saveResult(quadSession);
    await refundPurchase(savedFirst);

    expect(refundedFirst.getData().profiles[0]).toEqual(buildProfile({ currentN: 6 }));
    expect(await dumpDatabase(refundedFirst.storage.rawConnection)).toBe(
      await dumpDatabase(savedFirst.storage.rawConnection),
    );
  });

  test('is atomic', async () => {
    await expectAtomicWrite(async () => {
      const app = await launchStores({}, premiumData);
      return {
        storage: app.storage,
        runWrite: () => refundPurchase(app).then(() => app.getData().isPremium),
      };
    });
  });
});
