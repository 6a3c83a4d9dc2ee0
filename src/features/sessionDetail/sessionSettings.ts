import { getMode } from '@/domain/modes';
import type { Session } from '@/domain/session';
import { getChannelSoundSet } from '@/domain/soundSets';
import { formatSeconds } from '@/i18n/format';
import { sessionDetailStrings } from '@/i18n/sessionDetailStrings';

interface SettingRow {
  name: string;
  value: string;
}

/** The session's settings, without those that have no effect in its mode. */
export function listSessionSettings({ modeId, settings }: Session): SettingRow[] {
  const names = sessionDetailStrings.settings;
  const { streams } = getMode(modeId);
  const { gridSize, soundSetId, intervalMs, displayMs, matchRate, trialsBase, trialsPerN } =
    settings;
  const soundSetNames = (['audio', 'audio2'] as const)
    .filter((channel) => streams.includes(channel))
    .map((channel) => getChannelSoundSet(channel, soundSetId).name);
  const hasMatchStream = streams.some((stream) => stream !== 'arithmetic');
  return [
    streams.includes('position') && { name: names.grid, value: `${gridSize}×${gridSize}` },
    soundSetNames.length > 0 && { name: names.soundSet, value: soundSetNames.join(' + ') },
    { name: names.length, value: sessionDetailStrings.length(trialsBase, trialsPerN) },
    { name: names.interval, value: formatSeconds(intervalMs) },
    { name: names.display, value: formatSeconds(displayMs) },
    hasMatchStream && { name: names.matchRate, value: `${Math.round(matchRate * 100)}%` },
  ].filter((row) => row !== false);
}
