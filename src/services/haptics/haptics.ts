export type HapticPattern = 'press' | 'success' | 'error';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
