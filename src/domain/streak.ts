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

/** The most consecutive training days at any time. */
export function getLongestStreak(trainingDates: readonly LocalDate[]): number {
  const dayNumbers = new Set(trainingDates.map(getDayNumber));
  let longestDayCount = 0;
  for (const firstDayNumber of dayNumbers) {
    if (dayNumbers.has(firstDayNumber - 1)) continue;
    let dayCount = 1;
    while (dayNumbers.has(firstDayNumber + dayCount)) dayCount += 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
  }
  return longestDayCount;
}
