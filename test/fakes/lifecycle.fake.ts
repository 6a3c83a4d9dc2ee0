export function createFakeLifecycle() {
  const listeners = new Set<(isActive: boolean) => void>();
  let isActive = true;
  return {
    isActive: () => isActive,
    addListener(listener: (isActive: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setActive(nextIsActive: boolean) {
      isActive = nextIsActive;
      [...listeners].forEach((listener) => listener(isActive));
    },
  };
}
