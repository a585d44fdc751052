import { switchOf } from './callbacks.js';

export const FAKE_SCREENING_RESULT = {
  status: 'complete',
  creditScore: 712,
  creditScoreDisclosure:
    'Scores range from 300 to 850. Key factors: length of credit history, and balances on revolving accounts.',
  evictionsCount: 0,
  criminalRecordsCount: 0,
  agency: {
    name: 'Example Screening Bureau',
    address: '100 Example Plaza, Columbus, OH 43215',
    phone: '(800) 555-0142',
  },
};

const RESULTS_BY_MODE = { succeed: FAKE_SCREENING_RESULT, fail: { status: 'failed' }, hold: null };

/** A ScreeningProvider that sends a fixed result after a short delay, as `PUT /dev/providers` sets. */
export const createFakeScreeningProvider = ({ store, callbacks }) => ({
  async request(applicationId, { reportId }) {
    const providerRef = `screening_${reportId.slice(0, 13)}`;
    const result = RESULTS_BY_MODE[await switchOf(store, 'screening')];
    const isFirstCall = await store.add('screenings', { applicationId, reportId }, reportId);
    if (isFirstCall && result)
      await callbacks.sendSoon('screening', { reportId, providerRef, ...result });
    return { providerRef };
  },
  confirm: callbacks.confirm,
});
