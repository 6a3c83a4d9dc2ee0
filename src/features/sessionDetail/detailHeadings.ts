import { getMode } from '@/domain/modes';
import type { Session } from '@/domain/session';
import { formatLevel } from '@/i18n/format';
import { formatSessionTitle } from '@/i18n/sessionDescription';

/** Any name but Classic can wrap in the fixed header, so it goes in the summary card. */
export function getDetailHeadings(session: Session): { title: string; subtitle: string | null } {
  const { family, name } = getMode(session.modeId);
  return family === 'classic'
    ? { title: formatSessionTitle(session), subtitle: null }
    : { title: formatLevel(session.n), subtitle: name };
}
