export function createFakeTimePicker() {
  return {};
}
