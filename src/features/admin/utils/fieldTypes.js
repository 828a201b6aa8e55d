export const iconsByFieldType = {
  text: 'text-outline',
  number: 'keypad-outline',
  date: 'calendar-outline',
  select: 'list-outline',
};
