import { buildFileName } from '@gablebook/rules/file-names.js';
import { placeName } from '@gablebook/rules/place.js';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useFileUriFetcher } from '@/hooks/useFile';
import { useUser } from '@/hooks/useUser';
import { exportPdf } from '@/services/file-export';
import { renderJobSheet } from './job-sheet';

/** `run(order)` prints or shares the vendor's job sheet, which has no costs and no private notes. */
export function useJobSheetExport() {
  const { t } = useTranslation('workOrders');
  const fetchFileUri = useFileUriFetcher();
  const landlord = useUser();
  return useAction(async (mutate, order) => {
    const photoUris = await Promise.all(getSharedPhotoUrls(order).map(fetchFileUri));
    await exportPdf({
      html: renderJobSheet({ order, landlord, photoUris }),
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
