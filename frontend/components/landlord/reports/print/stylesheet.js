import { html } from '@gablebook/rules/html.js';
import { paperColor } from '@/styles/theme';

export const REPORT_STYLESHEET = html`<style>
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        8pt Helvetica,
        Arial,
        sans-serif;
      color: ${paperColor.secondary};
    }
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    gap: 4pt 12pt;
    margin: 0 0 6pt;
    font-size: 8pt;
  }
  dd {
    margin: 0;
  }
  .figure {
    font-size: 12pt;
    font-weight: 700;
  }
  .note {
    font-size: 8pt;
  }
  table {
    margin-top: 6pt;
    font:
      7pt/1.25 Helvetica,
      Arial,
      sans-serif;
  }
  table + table {
    break-before: page;
  }
  th,
  td {
    padding: 2pt 2.5pt;
  }
  th {
    vertical-align: bottom;
    background: ${paperColor.stripe};
  }
  td.text,
  .group {
    max-width: 130pt;
  }
  .money,
  .number {
    text-align: right;
  }
  td.money,
  td.date {
    white-space: nowrap;
  }
  .rows .money,
  .rows .number {
    width: 1%;
  }
  .money + .date,
  .number + .text {
    padding-left: 6pt;
  }
  .heading {
    color: ${paperColor.accent};
    font-weight: 700;
    break-after: avoid;
  }
  .subtotal,
  .total {
    font-weight: 700;
    break-before: avoid;
  }
  .total td {
    border-top: 1.5pt solid ${paperColor.accent};
  }
</style>`;
