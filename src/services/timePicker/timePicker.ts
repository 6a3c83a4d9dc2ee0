export type TimePicker = Record<string, never>;
