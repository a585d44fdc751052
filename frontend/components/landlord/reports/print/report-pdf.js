import { formatDate } from '@gablebook/rules/date-text.js';
import { html } from '@gablebook/rules/html.js';
import { formatMoney } from '@gablebook/rules/money.js';
import {
  AGING_COLUMNS,
  DELINQUENCY_COLUMNS,
  PENDING_COLUMN,
} from '@gablebook/rules/reports/delinquency.js';
import { buildReportFileName } from '@gablebook/rules/reports/file-name.js';
import { RENT_ROLL_COLUMNS } from '@gablebook/rules/reports/rent-roll.js';
import { getFixedT } from 'i18next';
import { formatDateRange, joinParts } from '@/services/formatting';
import { renderPrintDocument } from '@/services/print-layout';
import { buildSections, formatChange } from '../IncomeReport/statement';
import { getRentRollFigures } from '../RentRollReport/figures';
import { describeScope } from '../report-text';
import { REPORT_STYLESHEET } from './stylesheet';
import { renderRowsTable, renderStatementTables } from './tables';

const t = getFixedT(null, 'reports');

const describeRentRoll = (report) => ({
  figures: getRentRollFigures(report),
  notes: [
    t('rentRoll.rangeNote', { dates: formatDateRange({ from: report.from, to: report.asOf }) }),
  ],
  tables: renderRowsTable(RENT_ROLL_COLUMNS, report),
});

const describeDelinquency = (report) => ({
  figures: [
    { key: 'totalCents', title: t('delinquency.pastDue') },
    ...AGING_COLUMNS,
    PENDING_COLUMN,
  ].map(({ key, title }) => ({ label: title, figure: formatMoney(report.totals[key]) })),
  notes: [report.from && t('delinquency.rangeNote', { date: formatDate(report.from) })],
  tables: renderRowsTable(DELINQUENCY_COLUMNS, report),
});

function describeIncomeExpense(report) {
  const sections = buildSections(report);
  const { amountCents } = report.unpostedCosts;
  return {
    figures: [sections.income, sections.expenses, sections.net].map(({ total }) => ({
      label: total.title,
      figure: formatMoney(total.amountCents),
      note: formatChange(total),
    })),
    notes: [
      t('income.comparisonNote', { dates: formatDateRange(report.previous) }),
      amountCents > 0 && t('print.unposted', { amount: formatMoney(amountCents) }),
    ],
    tables: renderStatementTables(report, sections),
  };
}

const CONTENT_BUILDERS = {
  'rent-roll': describeRentRoll,
  'income-expense': describeIncomeExpense,
  delinquency: describeDelinquency,
};

const renderFigure = ({ label, figure, note }) =>
  html`<div>
    <dt class="secondary">${label}</dt>
    <dd class="figure">${figure}</dd>
    <dd class="secondary">${note}</dd>
  </div>`;

/** Returns the argument of `exportPdf` for a `report` response. */
export function buildReportPdf(report, landlordName) {
  const { figures, notes, tables } = CONTENT_BUILDERS[report.name](report);
  const noteText = notes.filter(Boolean).join(' ');
  const orientation = 'landscape';
  return {
    orientation,
    fileName: buildReportFileName(report.name, report, 'pdf'),
    html: renderPrintDocument({
      orientation,
      title: report.by === 'property' ? t('print.scheduleE') : t(`titles.${report.name}`),
      subtitle: joinParts(
        landlordName,
        describeScope(report),
        t('print.cashBasis'),
        t('print.prepared', { date: formatDate(report.today) }),
      ),
      body: html`${REPORT_STYLESHEET}
        <dl>${figures.map(renderFigure)}</dl>
        <p class="secondary note">${noteText}</p>
        ${tables}`,
    }),
  };
}
