export type ThemePreference = 'system' | 'light' | 'dark';

export interface Preferences {
  activeProfileId: string | null;
  theme: ThemePreference;
  hapticsEnabled: boolean;
  feedbackEnabled: boolean;
  /** From 0 to 1. */
  volume: number;
  /** Sessions per day. */
  dailyGoal: number;
  /** Modes whose explanation a first Start has already shown. */
  explainedModeIds: readonly string[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  activeProfileId: null,
  theme: 'system',
  hapticsEnabled: true,
  feedbackEnabled: true,
  volume: 1,
  dailyGoal: 10,
  explainedModeIds: [],
};
