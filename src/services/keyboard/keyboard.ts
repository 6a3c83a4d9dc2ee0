export type Keyboard = Record<string, never>;
