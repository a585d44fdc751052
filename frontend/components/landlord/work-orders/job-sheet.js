import { formatDate } from '@gablebook/rules/date-text.js';
import { html } from '@gablebook/rules/html.js';
import { placeName } from '@gablebook/rules/place.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { getFixedT } from 'i18next';
import { joinParts } from '@/services/formatting';
import { renderPrintDocument } from '@/services/print-layout';

const t = getFixedT(null, 'workOrders');

/** Returns the printable HTML of `order` for its vendor. `photoUris` are data URIs. */
export function renderJobSheet({ order, landlord, photoUris }) {
  const valuesByField = {
    address: order.address,
    unit: order.unitLabel,
    tenant: order.tenantNames,
    entry: joinParts(
      t(order.entryPermitted ? 'entry.permitted' : 'entry.notPermitted'),
      order.entryNote,
    ),
    visit: order.visitOn && formatVisit(order),
    priority: joinParts(
      t(`priority.${order.priority}`),
      t('target.summary', { date: formatDate(order.targetOn) }),
    ),
    category: t(`category.${order.category}`),
    vendor: joinParts(order.vendorName, order.vendorPhone),
    orderedBy: joinParts(landlord.name, landlord.email),
  };
  const rows = Object.entries(valuesByField)
    .filter(([, value]) => value)
    .map(
      ([field, value]) =>
        html`<tr>
          <th style="width: 1.2in">${t(`jobSheet.fields.${field}`)}</th>
          <td>${value}</td>
        </tr>`,
    );
  const images = photoUris.map(
    (uri) =>
      html`<img
        src="${uri}"
        alt=""
        style="max-width: 48%; max-height: 3.2in; margin: 0 1% 6pt 0"
      />`,
  );
  return renderPrintDocument({
    title: t('jobSheet.title', { number: order.number }),
    subtitle: joinParts(
      placeName(order),
      t('jobSheet.reported', { date: formatDate(order.createdOn) }),
    ),
    body: html`<table>
        ${rows}
      </table>
      <h2>${order.title}</h2>
      <p>${order.description}</p>
      ${images.length > 0 && html`<h2>${t('photos')}</h2>`} ${images}`,
  });
}
