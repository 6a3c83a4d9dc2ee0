import Slider from '@react-native-community/slider';
import { buildProfile, buildSessionResult } from '@test/builders';
import { advanceTime, answerDialog, pressControl, renderApp, restartApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { PALETTES } from '@/components/theme/palette';
import { commonStrings } from '@/i18n/commonStrings';

// Only a native build embeds the app config.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'backspan', version: '1.2.3' };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const URL = '/settings';

const renderSettings = (options = {}) => renderApp({ url: URL, ...options });

async function fireSliderEvent(eventName, value) {
  fireEvent(screen.UNSAFE_getByType(Slider), eventName, value);
  await advanceTime();
}

test('shows the disclaimer', async () => {
  await renderSettings();

  expect(screen.getByText(commonStrings.disclaimer)).toBeOnTheScreen();
});

test('applies a theme at once', async () => {
  const { systemUi } = await renderSettings();

  await pressControl('Dark', 'radio');

  expect(systemUi.applyTheme).toHaveBeenLastCalledWith('dark', PALETTES.dark.background);
});

test("plays a clip of the profile's sound set when the slider is released", async () => {
  const profiles = [buildProfile({ settings: { soundSetId: 'piano' } })];
  const { soundPlayer } = await renderSettings({ profiles, isPremium: true });

  await fireSliderEvent('slidingComplete', 35);

  expect(soundPlayer.playbacks).toEqual([{ soundSetId: 'piano', clipIndex: 0, volume: 0.35 }]);
});

test.each([
  ['increment', 0.5, '55%'],
  ['increment', 1, '100%'],
  ['decrement', 0.5, '45%'],
  ['decrement', 0, 'Muted'],
])("a screen reader's %s changes a volume of %f to %s", async (actionName, volume, text) => {
  await renderSettings({ preferences: { volume } });
  const control = screen.getByRole('adjustable', { name: 'Volume' });

  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();

  expect(control).toHaveAccessibilityValue({ text });
});

test.each([
  ['Decrease Daily goal', 1],
  ['Increase Daily goal', 40],
])('disables "%s" at a goal of %i', async (name, dailyGoal) => {
  await renderSettings({ preferences: { dailyGoal } });

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('undoes a change with a message when the save fails', async () => {
  const { storage } = await renderSettings();
  storage.setFailure((statement) => statement.includes('INTO preferences'));

  await pressControl('Haptics', 'switch');

  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(commonStrings.saveFailed);
});

describe('after a restart', () => {
  test('keeps the theme', async () => {
    const services = await renderSettings();
    await pressControl('Light', 'radio');

    await restartApp(services, URL);

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  test.each(['Feedback flashes', 'Haptics'])('keeps only "%s" off', async (name) => {
    const services = await renderSettings();
    await pressControl(name, 'switch');

    await restartApp(services, URL);

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
  });

  test.each([
    [35, '35%'],
    [0, 'Muted'],
  ])('shows a volume of %i as "%s"', async (percent, expectedText) => {
    const services = await renderSettings();
    await fireSliderEvent('valueChange', percent);

    await restartApp(services, URL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the daily goal on Home', async () => {
    const services = await renderSettings();
    await pressControl('Increase Daily goal');

    await restartApp(services);

    expect(screen.getByLabelText('0 of 11 sessions today')).toBeOnTheScreen();
  });
});

test.each([
  ['Mode settings', '/mode-settings', false],
  ['Replay the tutorial', '/tutorial', false],
  ['Export and import, Premium', '/unlock', false],
  ['Export and import', '/settings/backup', true],
  ['Backspan Premium, Pay once. No subscription.', '/unlock', false],
  ['Backspan Premium, Unlocked', '/unlock', true],
])('"%s" opens %s', async (name, pathname, isPremium) => {
  await renderSettings({ isPremium });

  await pressControl(name);

  expect(screen).toHavePathname(pathname);
});

describe('Delete all data', () => {
  async function openDeleteDialog() {
    const services = await renderApp({ sessions: [buildSessionResult()] });
    await pressControl('Settings');
    await pressControl('Delete all data');
    return services;
  }

  test('opens Welcome when confirmed', async () => {
    const services = await openDeleteDialog();

    await answerDialog(services, true);

    expect(screen).toHavePathname('/welcome');
  });

  test('keeps the data when cancelled', async () => {
    const services = await openDeleteDialog();

    await answerDialog(services, false);

    expect(await services.storage.countRows('sessions')).toBe(1);
  });

  test.each([
    ['COMMIT', /Nothing was changed/, URL],
    ['VACUUM', /cleanup didn’t finish/, '/welcome'],
  ])('shows a message when %s fails', async (failingStatement, expectedMessage, pathname) => {
    const services = await openDeleteDialog();
    services.storage.setFailure((statement) => statement === failingStatement);

    await answerDialog(services, true);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen).toHavePathname(pathname);
  });
});

describe('About', () => {
  async function openAbout() {
    await renderSettings();
    await pressControl('About');
  }

  test('shows the version', async () => {
    await openAbout();

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  test('shows the privacy statement', async () => {
    await openAbout();

    expect(screen.getByText('Backspan collects no data')).toBeOnTheScreen();
  });

  test.each([
    [/^Voice by/, /Copyright 2003-2010 Allison Smith/, /creativecommons\.org\/licenses\/by-sa/],
    [/^Fluid/, /Frank Wen/, /^Permission is hereby granted/],
    [/^Rubik/, /The Rubik Project Authors/, /^SIL OPEN FONT LICENSE/],
  ])('shows the notice and license of %s', async (name, expectedNotice, expectedLicense) => {
    await openAbout();

    await pressControl(name);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByText(expectedLicense)).toBeOnTheScreen();
  });
});
