import type { Services } from '@/services/services';

/**
 * Calls `onTimeout` after `durationMs` of time in which the app is active. Returns the function
 * that cancels the timeout.
 */
export function startActiveTimeout(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  durationMs: number,
  onTimeout: () => void,
): () => void {
  let remainingMs = durationMs;
  let running: { timeout: ReturnType<typeof setTimeout>; startTimeMs: number } | null = null;

  function resumeTimeout(): void {
    running ??= {
      timeout: setTimeout(expireTimeout, remainingMs),
      startTimeMs: clock.getMonotonicTimeMs(),
    };
  }

  function pauseTimeout(): void {
    if (!running) return;
    clearTimeout(running.timeout);
    remainingMs -= clock.getMonotonicTimeMs() - running.startTimeMs;
    running = null;
  }

  function cancelTimeout(): void {
    pauseTimeout();
    removeListener();
  }

  function expireTimeout(): void {
    cancelTimeout();
    onTimeout();
  }

  const removeListener = lifecycle.addListener((isActive) =>
    isActive ? resumeTimeout() : pauseTimeout(),
  );
  if (lifecycle.isActive()) resumeTimeout();
  return cancelTimeout;
}
