import type { Session } from '@/domain/session';

export const SESSION_COLUMNS = `
  id, profile_id AS profileId, mode_id AS modeId, n, trial_count AS trials,
  started_at AS startedAt, local_date AS localDate, duration_ms AS durationMs, settings,
  per_stream AS perStream, overall, level_change AS levelChange, source`;

export type SessionRow = Omit<Session, 'settings' | 'perStream'> & {
  settings: string;
  perStream: string;
};

export function parseSessionRow(row: SessionRow): Session {
  return { ...row, settings: JSON.parse(row.settings), perStream: JSON.parse(row.perStream) };
}
