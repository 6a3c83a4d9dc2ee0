import { parseArgs } from 'node:util';

import { openNodeSqlConnection } from '@dev/nodeSqlConnection';
import { insertSampleData } from '@dev/sampleData';

import { openDatabase } from '@/data/database';

import { assertOutputPath, exportToPath } from './backup/nodeFiles';
import { runCommand } from './backup/runCommand';

const USAGE =
  'Usage: npm run backup:generate -- --output FILE [--sessions 200] [--modes classic|all] [--seed 1]';

/** More sessions than fit in a backup file. */
const MAX_SESSION_COUNT = 100_000;

/** The generator keeps 32 bits of its seed. */
const MAX_SEED = 2 ** 32 - 1;

function parseIntegerOption(optionName: string, text: string, max: number): number {
  if (!/^\d+$/.test(text) || Number(text) > max) {
    throw new Error(`--${optionName} must be an integer from 0 to ${max}, not "${text}"`);
  }
  return Number(text);
}

async function generateBackup(): Promise<void> {
  const { values } = parseArgs({
    options: {
      sessions: { type: 'string', default: '200' },
      modes: { type: 'string', default: 'classic' },
      seed: { type: 'string', default: '1' },
      output: { type: 'string' },
    },
  });
  const { modes, output: outputPath } = values;
  const sessionCount = parseIntegerOption('sessions', values.sessions, MAX_SESSION_COUNT);
  const seed = parseIntegerOption('seed', values.seed, MAX_SEED);
  if (modes !== 'classic' && modes !== 'all') {
    throw new Error(`--modes must be "classic" or "all", not "${modes}"`);
  }
  if (outputPath === undefined) throw new Error('--output is required');
  assertOutputPath(outputPath);

  // The history is recent, and the same arguments give the same file throughout a day.
  const endTimeMs = new Date().setHours(0, 0, 0, 0);
  const database = await openDatabase(openNodeSqlConnection());
  await database.runTransaction((sql) =>
    insertSampleData(sql, { sessionCount, modes, seed, endTimeMs }),
  );
  await exportToPath(database, outputPath, endTimeMs);
  console.log(`Wrote ${sessionCount} sessions to ${outputPath}`);
}

runCommand(USAGE, generateBackup);
