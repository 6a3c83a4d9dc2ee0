import { BackupError } from '@/domain/backup/backupError';
import { describeBackupProblem } from '@/i18n/backupProblemStrings';
import { backupStrings } from '@/i18n/backupStrings';

function describeError(error: unknown, usage: string): string {
  if (error instanceof BackupError) {
    return `${backupStrings.notRecognised}\n${describeBackupProblem(error.problem)}`;
  }
  return `${error instanceof Error ? error.message : String(error)}\n${usage}`;
}

/** Prints a failure of `command` without a stack trace, and sets the exit code to 1. */
export function runCommand(usage: string, command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(describeError(error, usage));
    process.exitCode = 1;
  });
}
