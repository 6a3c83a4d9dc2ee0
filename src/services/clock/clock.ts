export interface Clock {
  /** Milliseconds since the epoch. Runs during device sleep, and the user can change it. */
  getWallTimeMs(): number;
  /** Never goes back, but stops during device sleep. For deadlines and reaction times. */
  getMonotonicTimeMs(): number;
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};
