import { buildFileName } from '../file-names.js';

/** Returns a name such as `rent-roll_alder-court_2027-03-01_2027-03-09.csv` for a `report` response. */
export function buildReportFileName(reportName, report, extension) {
  const { by, propertyName, from, to, asOf } = report;
  const prefix = by === 'property' ? `${reportName} schedule e` : reportName;
  return buildFileName([prefix, propertyName ?? 'all properties', from, asOf ?? to], extension);
}
