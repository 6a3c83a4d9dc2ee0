import { screen } from 'expo-router/testing-library';

import { FIXTURE_TEXT, setFixtureField } from '../backupFiles';
import { buildSessionResult } from '../builders';
import { dumpDatabase } from '../faultInjection';
import { pressControl, renderApp } from '../renderApp';

it.each([
  ['truncated', FIXTURE_TEXT.slice(0, -100), /damaged, cut short/],
  ['invalid in its last session', setFixtureField('sessions.9.n', 99), /Session 10 has an invalid/],
])(
  'acceptance check 10: a file that is %s shows the error and changes no data',
  async (_damage, content, expectedCause) => {
    const { fileTransfer, storage } = await renderApp({
      url: '/settings/backup',
      isPremium: true,
      sessions: [buildSessionResult()],
    });
    const dumpBefore = await dumpDatabase(storage.rawConnection);

    fileTransfer.setFileChoice({ content });
    await pressControl(/^Choose a file/);

    expect(screen.getByRole('alert', { name: 'File not recognised.' })).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(await dumpDatabase(storage.rawConnection)).toBe(dumpBefore);
  },
);
