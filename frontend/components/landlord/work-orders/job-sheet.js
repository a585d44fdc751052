import { formatDate } from '@gablebook/rules/date-text.js';
import { buildFileName } from '@gablebook/rules/file-names.js';
import { html } from '@gablebook/rules/html.js';
import { placeName } from '@gablebook/rules/place.js';
import { formatVisit } from '@gablebook/rules/work-orders/visit.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAction } from '@/hooks/useAction';
import { useUser } from '@/hooks/useUser';
import { exportPdf } from '@/services/file-export';
import { joinParts } from '@/services/formatting';
import { renderPrintDocument } from '@/services/print-layout';
import { getFile } from '@/store/endpoints/media';

/** `run(order)` prints or shares the vendor's job sheet, which has no costs and no private notes. */
export function useJobSheetExport() {
  const { t } = useTranslation('workOrders');
  const dispatch = useDispatch();
  const landlord = useUser();
  const fetchPhoto = (url) => dispatch(getFile.initiate({ url }, { subscribe: false })).unwrap();
  return useAction(async (mutate, order) => {
    const photos = await Promise.all(getSharedPhotoUrls(order).map(fetchPhoto));
    await exportPdf({
      html: renderJobSheet(t, { order, landlord, photos }),
      fileName: buildFileName(
        [t('jobSheet.title', { number: order.number }), placeName(order)],
        'pdf',
      ),
    });
  });
}

function getSharedPhotoUrls(order) {
  const sharedEvents = order.timeline.filter((event) => !event.private);
  return [...new Set([order, ...sharedEvents].flatMap(({ photoUrls }) => photoUrls))];
}

function renderJobSheet(t, { order, landlord, photos }) {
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
  const images = photos.map(
    ({ uri }) =>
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
