export function createFakeKeyboard() {
  return {};
}
