import { getDayNumber, type LocalDate } from './localDate';

/** Consecutive training days that end today or yesterday. */
export function getCurrentStreak(trainingDates: readonly LocalDate[], today: LocalDate): number {
  const dayNumbers = new Set(trainingDates.map(getDayNumber));
  const todayNumber = getDayNumber(today);
  const lastDayNumber = dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  return dayCount;
}
