// RFC 4180 CSV in UTF-8. Columns are described in rules/columns.js.
// Cells are encoded here because csv-stringify is about seven times slower on a 5,000-row rent
// roll, and its formula escaping turns negative amounts into text.
import { Readable } from 'node:stream';
import { getCellValue } from '@gablebook/rules/columns.js';
import { plainAmount } from '@gablebook/rules/money.js';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
// Spreadsheets may trim leading white space, and some also evaluate the full-width signs.
const FORMULA_PREFIX = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
// Spreadsheets may also split on semicolons and tabs, which would start a new, unescaped cell.
const NEEDS_QUOTES = /[",;\t\r\n]/;

function encodeText(value) {
  const text = FORMULA_PREFIX.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

const ENCODERS = { text: encodeText, money: plainAmount, date: String, number: String };

const encodeHeader = (columns) =>
  `${BYTE_ORDER_MARK}${columns.map(({ title }) => encodeText(title)).join(',')}\r\n`;

function encodeRows(columns, rows) {
  const encoders = columns.map(({ type }) => ENCODERS[type]);
  const encodeRow = (row) => {
    const cells = columns.map((column, index) => {
      const value = getCellValue(column, row);
      return value === null || value === undefined ? '' : encoders[index](value);
    });
    return `${cells.join(',')}\r\n`;
  };
  return rows.map(encodeRow).join('');
}

function setCsvHeaders(reply, fileName) {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
}

/** Sets `reply`'s headers and returns the body for `rows`. `fileName` comes from `buildFileName`. */
export function renderCsv(reply, { fileName, columns, rows }) {
  setCsvHeaders(reply, fileName);
  return encodeHeader(columns) + encodeRows(columns, rows);
}

/**
 * Like `renderCsv`, for an unbounded list. `fetchPage({limit, cursor})` returns `{items,
 * nextCursor}`. Pages are fetched as the client reads, so a slow download holds neither memory nor
 * a database connection. The route must set `transaction: false`.
 */
export async function streamCsv(reply, { fileName, columns, fetchPage, pageSize = 1000 }) {
  // Fetched before the headers are set, so that an early failure gets a normal error response.
  let page = await fetchPage({ limit: pageSize });
  async function* generateChunks() {
    yield encodeHeader(columns) + encodeRows(columns, page.items);
    while (page.nextCursor) {
      page = await fetchPage({ limit: pageSize, cursor: page.nextCursor });
      yield encodeRows(columns, page.items);
    }
  }
  setCsvHeaders(reply, fileName);
  return Readable.from(generateChunks(), { objectMode: false });
}
