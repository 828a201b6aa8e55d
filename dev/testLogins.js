/** The accounts that the dev server's sample data creates. */
export const testLogins = {
  resident: 'resident@example.test',
  officer: 'officer@example.test',
  secondOfficer: 'officer2@example.test',
  administrator: 'admin@example.test',
};
