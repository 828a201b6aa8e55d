export const reportKeys = {
  officeReports: ['officeReports'],
  officeStatus: ['officeStatus'],
  refunds: ['refunds'],
};
