import { buildProfile, buildSessionResult } from '@test/builders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';

import { selectProfiles } from '@/data/profileRepository';
import { commonStrings } from '@/i18n/commonStrings';

function renderModes(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ url: '/modes', isPremium: true, ...options });
}

test('locks everything but Classic for a free user', async () => {
  await renderModes({ isPremium: false });

  expect(screen.getAllByLabelText(/, Premium$/)).toHaveLength(3 + 28);
});

test('marks only Classic when it is the active mode', async () => {
  await renderModes();

  expect(screen.getByLabelText(/Current mode$/)).toHaveTextContent(/^Classic/);
});

test('explains Classic to a free user', async () => {
  await renderModes({ isPremium: false });

  await pressControl(/^Classic/);

  expect(screen.getByText('Look 2 steps back')).toBeOnTheScreen();
});

test('sets the chosen variant on the profile and returns to Home', async () => {
  const { storage } = await renderModes();

  await pressControl(/^Triple/);
  await pressControl('Crab', 'radio');
  await pressControl('3 objects', 'radio');
  await pressControl('Use this mode');

  expect(await selectProfiles(storage.rawConnection)).toMatchObject([
    { modeId: 'position-color-audio.crab.x3' },
  ]);
  expect(screen).toHavePathname('/');
});

test("opens the active combination's sheet at the active variant", async () => {
  await renderModes({ profiles: [buildProfile({ modeId: 'position.crab.x2' })] });

  await pressControl('Position, Crab · 2 objects, Current mode');

  expect(screen.getByRole('radio', { name: 'Crab' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '2 objects' })).toBeChecked();
});

test('continues a preset at the level of its latest session', async () => {
  const profile = buildProfile({ modeId: 'preset.image-pairs', currentN: 4 });
  await renderModes({ sessions: [buildSessionResult({ profile })] });

  await pressControl(/^Image pairs/);
  await pressControl('Use this mode');

  expect(screen.getByRole('heading', { name: '5-back' })).toBeOnTheScreen();
});

test('stays on Modes and reports a failed save', async () => {
  const { storage } = await renderModes();
  storage.setFailure((statement) => statement.includes('INTO profiles'));

  await pressControl(/^Quad/);
  await pressControl('Use this mode');

  expect(screen.getByText(commonStrings.saveFailed)).toBeOnTheScreen();
  expect(screen).toHavePathname('/modes');
});

test('opens Unlock for a mode that a refund locked while its sheet was open', async () => {
  const { billing } = await renderModes();
  await pressControl(/^Quad/);
  await act(async () => billing.refundPurchase());
  await advanceTime();

  await pressControl('Use this mode');

  expect(screen).toHavePathname('/unlock');
});

test('links to Mode settings', async () => {
  await renderModes();

  await pressControl('Mode settings');

  expect(screen).toHavePathname('/mode-settings');
});
