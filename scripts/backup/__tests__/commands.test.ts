import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'backspan-test-'));
const filePath = path.join(scratchDirectory, 'backup.json');

function runScript(scriptName, ...scriptArguments) {
  const nodeArguments = ['--import', 'tsx', `scripts/${scriptName}.ts`, ...scriptArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

it('inspects the file that it generates', () => {
  runScript('generateBackup', '--sessions', '2', '--modes', 'all', '--output', filePath);
  const { stdout } = runScript('inspectBackup', filePath);
  expect(stdout).toBe('{"profileNames":["Me"],"sessionCount":2,"trialCount":43}\n');
});

it('prints the app’s error for a bad file and leaves --output intact', () => {
  writeFileSync(filePath, '{}');
  const result = runScript('inspectBackup', filePath, '--output', filePath);
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^File not recognised/),
  });
  expect(readFileSync(filePath, 'utf8')).toBe('{}');
});

it('names an invalid option and its value', () => {
  const result = runScript('generateBackup', '--sessions', '1.5', '--output', filePath);
  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^--sessions .*"1.5"/) });
});
