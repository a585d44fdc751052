import { html } from '@gablebook/rules/html.js';
import { formatMoney } from '@gablebook/rules/money.js';
import { t } from 'i18next';
import { findLongestAmount, formatLineTitle, listGroups } from '../IncomeReport/statement';
import { formatCell, formatTotal } from '../report-text';

// How many characters of amounts fit across a landscape Letter page, beside the category names.
const AMOUNT_CHARACTERS_PER_PAGE = 164;
const MAX_GROUPS_PER_PAGE = { month: 12, property: 8 };

/** Returns a table of `rows`. The totals are a body row, because a `tfoot` would repeat on every page. */
export function renderRowsTable(columns, { rows, totals }) {
  const renderCells = (formatText) =>
    columns.map(
      (column, index) => html`<td class="${column.type}">${formatText(column, index)}</td>`,
    );
  return html`<table class="rows">
    <thead>
      <tr>
        ${columns.map(({ type, title }) => html`<th class="${type}">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells((column) => formatCell(column, row))}
          </tr>`,
      )}
      <tr class="total">
        ${renderCells((column, index) => (index === 0 ? t('reports:total') : formatTotal(column, totals)))}
      </tr>
    </tbody>
  </table>`;
}

/** Returns the statement as one table per page of months or properties. The last has the totals. */
export function renderStatementTables(report, sections) {
  const amountLength =
    formatMoney(findLongestAmount(sections, (line) => line.amountsCents)).length + 1;
  const groupsPerPage = Math.min(
    MAX_GROUPS_PER_PAGE[report.by],
    Math.floor(AMOUNT_CHARACTERS_PER_PAGE / amountLength) - 1,
  );
  const columns = listGroups(report).map(({ title }, index) => ({
    title,
    getCents: (line) => line.amountsCents[index],
  }));
  const pages = [];
  do pages.push(columns.splice(0, groupsPerPage));
  while (columns.length > 0);
  pages.at(-1).push({ title: t('reports:total'), getCents: (line) => line.amountCents });
  return pages.map((pageColumns) => renderStatementTable(report, sections, pageColumns));
}

function renderStatementTable(report, sections, columns) {
  const renderLine = (line, className) =>
    html`<tr class="${className}">
      <td>${formatLineTitle(report, line)}</td>
      ${columns.map(({ getCents }) => html`<td class="money">${formatMoney(getCents(line))}</td>`)}
    </tr>`;
  const renderSectionRows = ({ title, lines, total }) => [
    lines.length > 0 &&
      html`<tr class="heading">
        <td colspan="${columns.length + 1}">${title}</td>
      </tr>`,
    lines.map((line) => renderLine(line)),
    total && renderLine(total, title ? 'subtotal' : 'total'),
  ];
  return html`<table>
    <thead>
      <tr>
        <th>${t('reports:income.category')}</th>
        ${columns.map(({ title }) => html`<th class="money group">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${Object.values(sections).map(renderSectionRows)}
    </tbody>
  </table>`;
}
