export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'minus' | 'delete';

/** The largest result is 12 × 12. */
const MAX_DIGIT_COUNT = 3;

/** `entry` is an optional "-" followed by digits. The minus key toggles the sign. */
export function editEntry(entry: string, key: KeypadKey): string {
  if (key === 'delete') return entry.slice(0, -1);
  const sign = entry.startsWith('-') ? '-' : '';
  const digits = entry.slice(sign.length);
  if (key === 'minus') return sign ? digits : `-${digits}`;
  if (digits === '0') return sign + key;
  return digits.length < MAX_DIGIT_COUNT ? entry + key : entry;
}

/** Null for an entry without digits. */
export function parseEntry(entry: string): number | null {
  if (entry === '' || entry === '-') return null;
  // "-0" parses as negative zero, which does not survive JSON.
  return Number(entry) || 0;
}
