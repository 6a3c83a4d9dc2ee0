import { editFixture, FIXTURE_TEXT, setFixtureField } from '@test/backupFiles';
import { buildProfile, buildSessionResult, OTHER_PROFILE_ID, PROFILE_ID } from '@test/builders';
import { advanceTime, pressControl, renderApp, restartApp } from '@test/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createRange } from '@/domain/arrays';
import { MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/backupFormat';

const otherProfile = buildProfile({ id: OTHER_PROFILE_ID, name: 'Evening' });

function renderBackup(options = {}) {
  return renderApp({
    url: '/settings/backup',
    isPremium: true,
    profiles: [buildProfile(), otherProfile],
    sessions: [buildSessionResult(), buildSessionResult({ profile: otherProfile })],
    ...options,
  });
}

async function renderPreview({ content = FIXTURE_TEXT, ...options } = {}) {
  const services = await renderBackup(options);
  services.fileTransfer.setFileChoice({ content, name: 'backspan-2027-01-04.json' });
  await pressControl(/^Choose a file/);
  return services;
}

/** Holds the next `select` until the returned function is called. */
function holdNextSelect({ storage }) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  jest.spyOn(storage.connection, 'select').mockImplementationOnce(async (...selectArguments) => {
    await released;
    return storage.rawConnection.select(...selectArguments);
  });
  return async () => {
    release();
    await advanceTime();
  };
}

afterEach(() => jest.restoreAllMocks());

describe('a free user', () => {
  it.each([/^This profile/, /^All data/, /^Spreadsheet/, /^Choose a file/])(
    'gets Unlock from %s',
    async (name) => {
      await renderBackup({ isPremium: false });
      await pressControl(name);
      expect(screen).toHavePathname('/unlock');
    },
  );
});

describe('export', () => {
  it.each([
    ['This profile, Me · 1 session', 1],
    ['All data, 2 profiles · 2 sessions', 2],
  ])('shares the sessions of "%s"', async (name, sessionCount) => {
    const { fileTransfer } = await renderBackup();
    await pressControl(name);
    expect(JSON.parse(fileTransfer.sharedFiles[0].text).sessions).toHaveLength(sessionCount);
  });

  it('shares a spreadsheet', async () => {
    const { fileTransfer } = await renderBackup();
    await pressControl(/^Spreadsheet/);
    expect(fileTransfer.sharedFiles).toMatchObject([
      { name: 'backspan-2027-01-11.csv', mimeType: 'text/csv' },
    ]);
  });

  it('does not claim that the file was saved', async () => {
    await renderBackup();
    await pressControl(/^All data/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shares once on a double tap', async () => {
    const { fileTransfer } = await renderBackup();
    fireEvent.press(screen.getByRole('button', { name: /^All data/ }));
    await pressControl(/^All data/);
    expect(fileTransfer.sharedFiles).toHaveLength(1);
  });

  it('reports a failed write and shares nothing', async () => {
    const { fileTransfer } = await renderBackup();
    fileTransfer.setWriteFailure((writeIndex) => writeIndex === 1);
    await pressControl(/^All data/);
    expect(screen.getByRole('alert', { name: 'Couldn’t export' })).toBeOnTheScreen();
    expect(fileTransfer.sharedFiles).toEqual([]);
  });

  it('shows progress', async () => {
    holdNextSelect(await renderBackup());
    await pressControl(/^All data/);
    expect(screen.getByRole('progressbar', { name: 'Preparing your file' })).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('leaves no file after %s', async (name) => {
    const services = await renderBackup();
    const releaseSelect = holdNextSelect(services);
    await pressControl(/^All data/);
    await pressControl(name);
    await releaseSelect();
    expect(services.fileTransfer).toMatchObject({ sharedFiles: [], cachedFileNames: new Set() });
  });

  it('offers one profile at a time when all data exceeds the size limit', async () => {
    const { fileTransfer } = await renderBackup();
    jest
      .spyOn(TextEncoder.prototype, 'encode')
      .mockReturnValueOnce(new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1));
    await pressControl(/^All data/);
    expect(screen.getByRole('alert', { name: 'Too much for one file' })).toBeOnTheScreen();
    await pressControl('Evening, 1 session');
    expect(JSON.parse(fileTransfer.sharedFiles[0].text).profiles).toEqual([otherProfile]);
  });
});

describe('import', () => {
  it('previews the counts', async () => {
    await renderPreview({ content: editFixture(({ sessions }) => sessions.push(sessions[0])) });
    for (const label of ['New profiles: 2', 'New sessions: 10', 'Already here: 1']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('previews a rename', async () => {
    await renderPreview();
    expect(screen.getByText(/“Me” will be added as “Me \(2\)”\./)).toBeOnTheScreen();
  });

  it('stores nothing after Cancel', async () => {
    const { storage } = await renderPreview();
    await pressControl('Cancel');
    expect(screen.queryByText('Merge this file?')).toBeNull();
    expect(await storage.countRows('sessions')).toBe(2);
  });

  it('shows the new totals after Merge', async () => {
    await renderPreview();
    await pressControl('Merge');
    expect(screen.getByText('4 profiles · 12 sessions')).toBeOnTheScreen();
  });

  it('keeps the active profile when the file adds an older one', async () => {
    await renderPreview({
      content: setFixtureField('profiles.1.createdAt', '2020-01-01T00:00:00Z'),
    });
    await pressControl('Merge');
    expect(screen.getByText('Me · 1 session')).toBeOnTheScreen();
  });

  it('activates the first imported profile when the active one has no sessions', async () => {
    await renderPreview({ sessions: [] });
    await pressControl('Merge');
    expect(screen.getByText('Me (2) · 3 sessions')).toBeOnTheScreen();
  });

  it('finishes and reports a merge after the user has left the screen', async () => {
    const releaseSelect = holdNextSelect(await renderPreview());
    await pressControl('Merge');
    await pressControl('Back');
    await releaseSelect();
    expect(screen.getByText('Added 2 profiles and 10 sessions.')).toBeOnTheScreen();
  });

  it('reports a failed merge', async () => {
    const { storage } = await renderPreview();
    storage.setFailure((statement) => statement.includes('INSERT INTO trials'));
    await pressControl('Merge');
    expect(screen.getByRole('alert', { name: /Nothing was changed/ })).toBeOnTheScreen();
  });

  it('refuses more than 10 profiles, with the counts', async () => {
    const profiles = createRange(9).map((index) =>
      buildProfile({ id: `profile-${index}`, name: `Profile ${index}` }),
    );
    await renderPreview({ profiles, sessions: [] });
    expect(screen.getByText(/You have 9 and this file adds 2\./)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderBackup();
    await pressControl(/^Choose a file/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reports a file that cannot be opened', async () => {
    const { fileTransfer } = await renderBackup();
    jest.spyOn(fileTransfer, 'pickFile').mockRejectedValue(new Error('Injected copy failure'));
    await pressControl(/^Choose a file/);
    expect(screen.getByRole('alert', { name: 'Couldn’t open the file' })).toBeOnTheScreen();
  });
});

describe('imported sessions at the limits of the accepted dates', () => {
  async function importAndOpen(url) {
    const content = editFixture(({ profiles, sessions }) => {
      profiles[0].id = PROFILE_ID;
      for (const session of sessions.slice(0, 3)) session.profileId = PROFILE_ID;
      Object.assign(sessions[0], { startedAt: '1970-01-01T00:00:00Z', localDate: '1969-12-31' });
      Object.assign(sessions[1], { startedAt: '2200-01-01T00:00:00Z', localDate: '2200-01-01' });
    });
    const services = await renderPreview({ content, sessions: [] });
    await pressControl('Merge');
    await restartApp(services, url);
  }

  it('open in History', async () => {
    await importAndOpen('/history');
    expect(screen.getByText(/31 December 1969/)).toBeOnTheScreen();
  });

  it('open in the detail', async () => {
    await importAndOpen(`/history/${JSON.parse(FIXTURE_TEXT).sessions[0].id}`);
    expect(screen.getByText(/Imported/)).toBeOnTheScreen();
  });

  it('open in Progress', async () => {
    await importAndOpen('/progress');
    await pressControl('Show all time');
    expect(screen.getByLabelText(/^Chart of each day’s best level/)).toBeOnTheScreen();
  });
});
