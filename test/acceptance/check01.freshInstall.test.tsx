import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import type { FakeServices } from '../fakeServices';
import { advanceToNextStimulus, playSession, touchButtons } from '../playSession';
import { advanceTime, pressControl, renderApp } from '../renderApp';

async function finishTutorial(services: FakeServices, finishLabel: string) {
  for (const [modeId, n, continueLabel] of [
    ['position', 1, 'Next step'],
    ['audio', 1, 'Next step'],
    ['classic', 2, finishLabel],
  ] as const) {
    await pressControl('Try it');
    await playSession(services, { modeId, n });
    expect(screen.getByText('You’ve got it')).toBeOnTheScreen();
    await pressControl(continueLabel);
  }
}

async function openFirstTutorial() {
  const services = await renderApp({ profiles: [] });
  await pressControl('Show me how');
  return services;
}

test('acceptance check 1: the tutorial ends on Home with one profile at classic 2-back and an empty History', async () => {
  const services = await openFirstTutorial();

  await finishTutorial(services, 'Start training');

  expect(screen.getByRole('heading', { name: '2-back' })).toBeOnTheScreen();
  expect(screen.getByText('Classic')).toBeOnTheScreen();
  expect(await services.storage.countRows('profiles')).toBe(1);
  await pressControl('History');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('opens Home on Skip from Welcome', async () => {
  await renderApp({ profiles: [] });

  await pressControl('Skip');

  expect(screen.getByText('No sessions yet — start at 2-back.')).toBeOnTheScreen();
});

test('leaves nothing behind Home on Skip during a step', async () => {
  await openFirstTutorial();
  await pressControl('Try it');

  await pressControl('Skip');

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('stays in the tutorial with a message when the profile cannot be saved', async () => {
  const services = await openFirstTutorial();
  services.storage.setFailure((statement) => statement.includes('INSERT INTO profiles'));

  await pressControl('Skip');

  expect(screen).toHavePathname('/tutorial');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('shows a hint for a false alarm', async () => {
  await openFirstTutorial();
  await pressControl('Try it');
  await advanceToNextStimulus();
  await advanceToNextStimulus();

  touchButtons('Position');

  expect(screen.getByText('No, a different square from last time.')).toBeOnTheScreen();
});

test('goes back and stores nothing after a replay', async () => {
  const services = await renderApp({ url: '/settings' });
  act(() => router.navigate('/tutorial'));
  await advanceTime();
  services.storage.statements.length = 0;

  await finishTutorial(services, 'Done');

  expect(screen).toHavePathname('/settings');
  expect(services.storage.statements.filter((text) => /INSERT|UPDATE/.test(text))).toEqual([]);
});
