import { buildProfile } from '@test/builders';
import { goBack } from '@test/navigateRoutes';
import { answerDialog, pressControl, renderApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { selectProfiles } from '@/data/profileRepository';
import { commonStrings } from '@/i18n/commonStrings';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressControl(/^Mode settings/);
  return services;
}

function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('saves every field and closes without a question', async () => {
  const { storage } = await openSettings({ isPremium: true });

  await pressControl('Increase Starting level');
  await pressControl('Adapt to my score', 'switch');
  typeText('Base trials', '30');
  await pressControl('Decrease Extra per level');
  typeText('Time per trial in seconds', '2,5');
  typeText('Display time in seconds', ' 0.8 ');
  typeText('Match rate in percent', '25');
  await pressControl('5×5', 'radio');
  await pressControl('Sound set: Letters');
  await pressControl(/^Piano/, 'radio');
  await pressControl('Save');

  const settings = {
    gridSize: 5,
    soundSetId: 'piano',
    trialsBase: 30,
    trialsPerN: 0,
    intervalMs: 2500,
    displayMs: 800,
    matchRate: 0.25,
  };
  expect(await selectProfiles(storage.rawConnection)).toEqual([
    buildProfile({ currentN: 3, adaptive: false, settings }),
  ]);
  expect(screen).toHavePathname('/');
});

test('shows the resulting trial count and duration', async () => {
  await openSettings();

  typeText('Base trials', '40');

  expect(screen.getByText('2-back · 42 trials · 2 min 6 s')).toBeOnTheScreen();
});

test('announces a stepped value', async () => {
  await openSettings();

  await pressControl('Increase Starting level');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3');
});

test('restores the defaults in the form', async () => {
  await openSettings({ profiles: [buildProfile({ settings: { trialsBase: 50 } })] });

  await pressControl(/^Reset to defaults/);

  expect(screen.getByLabelText('Base trials')).toHaveDisplayValue('20');
});

test('keeps the draft and its guard after a failed save', async () => {
  const { storage, dialogs } = await openSettings();
  storage.setFailure((statement) => statement.includes('INTO profiles'));
  typeText('Base trials', '40');

  await pressControl('Save');
  await goBack();

  expect(screen.getByText(commonStrings.saveFailed)).toBeOnTheScreen();
  expect(dialogs.getOpenConfirmation()).not.toBeNull();
});

describe('leaving', () => {
  test('closes at once without changes', async () => {
    await openSettings();

    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('keeps the draft when the user keeps editing', async () => {
    const services = await openSettings();
    typeText('Base trials', '40');

    await goBack();
    await answerDialog(services, false);

    expect(screen.getByLabelText('Base trials')).toHaveDisplayValue('40');
  });

  test('closes without saving when the user discards', async () => {
    const services = await openSettings();
    typeText('Base trials', '40');

    await pressControl('Back');
    await answerDialog(services, true);

    expect(screen).toHavePathname('/');
    expect(await selectProfiles(services.storage.rawConnection)).toEqual([buildProfile()]);
  });

  test('asks first also when a link opened the screen', async () => {
    const { dialogs } = await renderApp({ url: '/mode-settings' });
    typeText('Base trials', '40');

    await pressControl('Back');

    expect(dialogs.getOpenConfirmation()?.title).toBe('Discard your changes?');
  });
});

describe('locked choices', () => {
  test('opens Unlock for a grid size, and keeps the draft', async () => {
    await openSettings();
    typeText('Base trials', '40');

    await pressControl('4×4, Premium', 'radio');
    expect(screen).toHavePathname('/unlock');
    await goBack();

    expect(screen.getByLabelText('Base trials')).toHaveDisplayValue('40');
    expect(screen.getByRole('radio', { name: '3×3' })).toBeChecked();
  });

  test('opens Unlock for a sound set', async () => {
    await openSettings();
    await pressControl('Sound set: Letters');

    await pressControl(/^Morse.*Premium$/, 'radio');

    expect(screen).toHavePathname('/unlock');
  });
});

describe('sound previews', () => {
  test("plays a locked set at the app's volume", async () => {
    const { soundPlayer } = await openSettings({ preferences: { volume: 0.5 } });
    await pressControl('Sound set: Letters');

    await pressControl('Play Drums');

    expect(soundPlayer.playbacks).toEqual([{ soundSetId: 'drums', clipIndex: 0, volume: 0.5 }]);
  });

  test('releases the clips when another screen opens', async () => {
    const { soundPlayer } = await openSettings();
    await pressControl('Play Letters');

    await pressControl('4×4, Premium', 'radio');

    expect(soundPlayer.loadedClipCount).toBe(0);
  });

  test('offers to turn up a volume of 0', async () => {
    const { soundPlayer } = await openSettings({ preferences: { volume: 0 } });

    await pressControl('Play Letters');
    await pressControl('Turn it up');
    await pressControl('Play Piano');

    expect(soundPlayer.playbacks).toEqual([{ soundSetId: 'piano', clipIndex: 0, volume: 1 }]);
  });

  test('repeats a failure inside the sheet, which covers the toast', async () => {
    const { soundPlayer } = await openSettings();
    soundPlayer.shouldFailLoad = true;
    await pressControl('Sound set: Letters');

    await pressControl('Play Piano');

    expect(screen.getAllByText(commonStrings.soundFailed)).toHaveLength(2);
  });
});
