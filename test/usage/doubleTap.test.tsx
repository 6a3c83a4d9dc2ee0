import { fireEvent, screen } from 'expo-router/testing-library';

import { FIXTURE_TEXT } from '../backupFiles';
import { buildProfile, buildSessionResult, OTHER_PROFILE_ID } from '../builders';
import type { FakeServices } from '../fakeServices';
import { advanceTime, answerDialog, pressControl, renderApp } from '../renderApp';
import { getRouteStack, openRoute, pressTwice, settleApp } from './appDriver';

type Name = string | RegExp;
type Prepare = (services: FakeServices) => Promise<unknown>;

const SESSION = buildSessionResult();
const DETAIL_URL = `/history/${SESSION.session.id}`;
const SESSION_ROW = /-back, .*%/;

/** Opens `urls` in order over Home. */
async function renderStack(urls: string[], isPremium = true) {
  const services = await renderApp({
    isPremium,
    profiles: [buildProfile(), buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' })],
    sessions: [SESSION],
  });
  for (const url of urls) await openRoute(url);
  return services;
}

async function doubleTap(name: Name) {
  await pressTwice(screen.getByRole('button', { name }));
  await settleApp();
}

function countCommits({ storage }: FakeServices) {
  return storage.statements.filter((statement) => statement === 'COMMIT').length;
}

async function finishSession() {
  await advanceTime(120_000);
  await settleApp();
}

describe('a double tap navigates once', () => {
  test.each<[Name, string[], string[]]>([
    ['Start', [], ['session']],
    ['Modes', [], ['modes']],
    ['Progress', [], ['progress']],
    ['History', [], ['history/index']],
    ['Settings', [], ['settings/index']],
    [/^Profiles/, [], ['profiles']],
    [/^Mode settings/, [], ['mode-settings']],
    [SESSION_ROW, [], ['history/[sessionId]']],
    [SESSION_ROW, ['/history'], ['history/index', 'history/[sessionId]']],
    ['Mode settings', ['/modes'], ['modes', 'mode-settings']],
    [/^Reminders/, ['/settings'], ['settings/index', 'settings/reminders']],
    [/^Export and import/, ['/settings'], ['settings/index', 'settings/backup']],
    [/^Backspan Premium/, ['/settings'], ['settings/index', 'unlock']],
    [/^Replay the tutorial/, ['/settings'], ['settings/index', 'tutorial']],
    [/^About/, ['/settings'], ['settings/index', 'settings/about']],
    ['Back', ['/settings', '/settings/about'], ['settings/index']],
    ['Close', ['/modes', '/unlock'], ['modes']],
    ['Done', ['/modes', '/unlock'], ['modes']],
    ['Skip', ['/settings', '/tutorial'], ['settings/index']],
    ['Close', ['/progress'], []],
  ])('%s over %j', async (name, urls, expectedRoutes) => {
    await renderStack(urls);

    await doubleTap(name);

    expect(getRouteStack()).toEqual(['index', ...expectedRoutes]);
  });

  test.each<[Name, string[]]>([
    ['Again', ['session']],
    ['Home', []],
    [/^Review trials/, ['results', 'history/[sessionId]']],
  ])('%s on Results', async (name, expectedRoutes) => {
    await renderStack(['/session']);
    await finishSession();

    await doubleTap(name);

    expect(getRouteStack()).toEqual(['index', ...expectedRoutes]);
  });
});

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const editName = (buttonName: string) => async () => {
  await pressControl(buttonName);
  typeText('Name', 'Morning');
};

describe('a double tap commits once', () => {
  test.each<[Name, string, Prepare]>([
    ['Use this mode', '/modes', () => pressControl(/^Arithmetic, Calculate/)],
    ['Save', '/mode-settings', async () => typeText('Base trials', '30')],
    ['Create', '/profiles', editName('New profile')],
    ['Save', '/profiles', editName('Edit Evening')],
  ])('%s on %s', async (name, url, prepare) => {
    const services = await renderStack([url]);
    await prepare(services);
    services.storage.statements.length = 0;

    await doubleTap(name);

    expect(countCommits(services)).toBe(1);
  });

  test('Merge', async () => {
    const services = await renderStack(['/settings/backup']);
    services.fileTransfer.setFileChoice({ content: FIXTURE_TEXT });
    await pressControl(/^Choose a file/);
    services.storage.statements.length = 0;

    await doubleTap('Merge');

    expect(countCommits(services)).toBe(1);
  });

  test('Skip on Welcome', async () => {
    const services = await renderApp({ profiles: [] });
    services.storage.statements.length = 0;

    await doubleTap('Skip');

    expect(countCommits(services)).toBe(1);
  });
});

describe('a double tap asks once, and one confirmation completes the action', () => {
  test.each<[Name, string, number, Prepare?]>([
    ['Delete session', DETAIL_URL, 1],
    ['Delete profile', '/profiles', 1, () => pressControl('Edit Evening')],
    ['Delete all data', '/settings', 1],
    ['Quit', '/session', 0],
    ['Back', '/mode-settings', 0, async () => typeText('Base trials', '30')],
  ])('%s on %s', async (name, url, expectedCommitCount, prepare = settleApp) => {
    const services = await renderStack([url]);
    await prepare(services);
    services.storage.statements.length = 0;

    await doubleTap(name);
    await answerDialog(services, true);
    await settleApp();

    expect(services.dialogs.getOpenConfirmation()).toBeNull();
    expect(countCommits(services)).toBe(expectedCommitCount);
  });
});

describe('a double tap calls a service once', () => {
  test.each([/^This profile/, /^All data/, /^Spreadsheet/])('%s', async (name) => {
    const { fileTransfer } = await renderStack(['/settings/backup']);

    await doubleTap(name);

    expect(fileTransfer.sharedFiles).toHaveLength(1);
  });

  test('Choose a file', async () => {
    const { fileTransfer } = await renderStack(['/settings/backup']);
    fileTransfer.setFileChoice({ content: FIXTURE_TEXT });

    await doubleTap(/^Choose a file/);

    expect(fileTransfer.readFileNames).toHaveLength(1);
  });

  test.each([
    [/^Buy/, 'buy'],
    [/^Restore/, 'restore'],
  ] as const)('%s', async (name, call) => {
    const { billing } = await renderStack(['/unlock'], false);

    await doubleTap(name);

    expect(billing.callCounts[call]).toBe(1);
  });

  test('the reminder switch', async () => {
    const { scheduler } = await renderStack(['/settings/reminders']);
    const previousCallCount = scheduler.calls.length;

    await pressTwice(screen.getByRole('switch'));
    await settleApp();

    const calls = scheduler.calls.slice(previousCallCount);
    expect(calls.filter(({ method }) => method === 'schedule')).toHaveLength(1);
  });
});
