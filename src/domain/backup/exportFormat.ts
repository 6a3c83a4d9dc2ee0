import type { Profile } from '../profile';
import type { SessionRecord } from '../session';

/** A file as a header, separated sessions and a footer, so that it can be written in batches. */
export interface ExportFormat {
  extension: string;
  mimeType: string;
  maxByteCount: number;
  formatHeader(profiles: readonly Profile[], exportedAt: string): string;
  formatSession(record: SessionRecord, profiles: readonly Profile[]): string;
  separator: string;
  footer: string;
}
