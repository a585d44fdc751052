/** A CreditReporter that records each report once, by its `reportId`. */
export const createFakeCreditReporter = ({ store }) => ({
  async report(report) {
    await store.add('creditReports', report, report.reportId);
  },
});
