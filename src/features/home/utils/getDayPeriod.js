/** Indonesian greetings change at 11:00 and 15:00, English ones at 12:00, and both at 18:00. */
export function getDayPeriod(hour) {
  if (hour < 4) return 'evening';
  if (hour < 11) return 'morning';
  if (hour < 12) return 'lateMorning';
  if (hour < 15) return 'afternoon';
  if (hour < 18) return 'lateAfternoon';
  return 'evening';
}
