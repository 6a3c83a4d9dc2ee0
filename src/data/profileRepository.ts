import type { Profile } from '@/domain/profile';
import type { SqlExecutor } from '@/services/sql/sqlConnection';

type ProfileRow = Omit<Profile, 'adaptive' | 'settings'> & { adaptive: number; settings: string };

/** Oldest first. */
export async function selectProfiles(sql: SqlExecutor): Promise<Profile[]> {
  const rows = await sql.select<ProfileRow>(
    `SELECT id, name, mode_id AS modeId, current_n AS currentN, adaptive, settings,
            fail_streak AS failStreak, created_at AS createdAt
     FROM profiles ORDER BY created_at, rowid`,
  );
  return rows.map((row) => ({
    ...row,
    adaptive: row.adaptive === 1,
    settings: JSON.parse(row.settings),
  }));
}

/** An upsert, since INSERT OR REPLACE would delete the profile's sessions by cascade. */
export async function upsertProfile(sql: SqlExecutor, profile: Profile): Promise<void> {
  await sql.run(
    `INSERT INTO profiles
       (id, name, mode_id, current_n, adaptive, settings, fail_streak, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, mode_id = excluded.mode_id, current_n = excluded.current_n,
       adaptive = excluded.adaptive, settings = excluded.settings,
       fail_streak = excluded.fail_streak`,
    [
      profile.id,
      profile.name,
      profile.modeId,
      profile.currentN,
      Number(profile.adaptive),
      JSON.stringify(profile.settings),
      profile.failStreak,
      profile.createdAt,
    ],
  );
}

/** Deletes the profile's sessions and trials too, by cascade. */
export async function deleteProfile(sql: SqlExecutor, profileId: string): Promise<void> {
  await sql.run('DELETE FROM profiles WHERE id = ?', [profileId]);
}
