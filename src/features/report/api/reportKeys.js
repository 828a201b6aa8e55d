export const reportKeys = {
  officeReports: ['officeReports'],
  refunds: ['refunds'],
};
