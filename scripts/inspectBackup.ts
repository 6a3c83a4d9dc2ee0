import { parseArgs } from 'node:util';

import { openNodeSqlConnection } from '@dev/nodeSqlConnection';

import { openDatabase } from '@/data/database';
import { mergeBackup } from '@/features/backup/mergeBackup';
import { readBackup } from '@/features/backup/readBackup';

import { assertOutputPath, exportToPath, openPickedFile } from './backup/nodeFiles';
import { runCommand } from './backup/runCommand';

const USAGE = 'Usage: npm run backup:inspect -- FILE [--output FILE]';

async function inspectBackup(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 input file, received ${positionals.length}`);
  }
  if (values.output !== undefined) assertOutputPath(values.output);

  const backup = await readBackup(openPickedFile(inputPath));
  const database = await openDatabase(openNodeSqlConnection());
  const plan = await database.runTransaction((sql) => mergeBackup(sql, backup));
  if (values.output !== undefined) await exportToPath(database, values.output, Date.now());
  const summary = {
    profileNames: plan.newProfiles.map(({ name }) => name),
    sessionCount: plan.newSessions.length,
    trialCount: plan.newSessions.reduce((sum, { trials }) => sum + trials, 0),
  };
  console.log(JSON.stringify(summary));
}

runCommand(USAGE, inspectBackup);
