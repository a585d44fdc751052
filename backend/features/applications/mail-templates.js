import { dateIn } from '@gablebook/rules/calendar.js';
import { formatDate } from '@gablebook/rules/date-text.js';
import { formatUnitAddress } from '@gablebook/rules/place.js';
import { landlordNameOf } from '../leases/tenants.js';

const DELETION_PROMPT = 'To have your details deleted, use your private link:';

const renderReceipt = (application) => ({
  subject: `Your application for ${formatUnitAddress(application)}`,
  paragraphs: [
    `${landlordNameOf(application)} has received your application for ${formatUnitAddress(application)}. We will e-mail you the decision.`,
    application.consentAt
      ? 'You consented to screening. To see where the application stands, or have it deleted, use your private link:'
      : 'To consent to screening, see where the application stands, or have it deleted, use your private link:',
  ],
});

const renderConsentRequest = (application) => ({
  subject: `Your consent to screening for ${formatUnitAddress(application)}`,
  paragraphs: [
    `${landlordNameOf(application)} asks for your consent to a check of your credit, eviction and criminal records, for ${formatUnitAddress(application)}. Nothing is checked unless you agree.`,
    application.dob
      ? 'To give your consent, or have your application deleted, use your private link:'
      : 'To give your details and consent, or have this request deleted, use your private link:',
  ],
});

const renderApproval = (application) => ({
  subject: `You are approved for ${formatUnitAddress(application)}`,
  paragraphs: [
    application.listingId
      ? `${landlordNameOf(application)} has approved your application for ${formatUnitAddress(application)}. The next step is the lease, which they will send you to sign.`
      : `${landlordNameOf(application)} has reviewed and approved your details for ${formatUnitAddress(application)}. There is nothing more to do.`,
    DELETION_PROMPT,
  ],
});

const renderDecline = (application) => ({
  subject: `The decision on your application for ${formatUnitAddress(application)}`,
  paragraphs: [
    application.listingId
      ? `${landlordNameOf(application)} has declined your application for ${formatUnitAddress(application)}. Thank you for applying.`
      : `${landlordNameOf(application)} has reviewed your details for ${formatUnitAddress(application)} and declined to approve them. This notice does not end your current lease.`,
    ...(application.screening?.status === 'complete' ? renderAdverseActionNotice(application) : []),
    DELETION_PROMPT,
  ],
});

function renderAdverseActionNotice({ screening, timeZone }) {
  const { agency, creditScore, creditScoreDisclosure, completedAt } = screening;
  const reportDate = formatDate(dateIn(timeZone, completedAt));
  return [
    'Notice of adverse action',
    'This decision was based in whole or in part on a consumer report from this agency:',
    `${agency.name}\n${agency.address}\n${agency.phone}`,
    'The agency did not make the decision and cannot tell you why it was made.',
    'Under the Fair Credit Reporting Act, you have the right to a free copy of your report if you ask the agency within 60 days, and the right to dispute with the agency anything in it that is inaccurate or incomplete.',
    creditScore !== null && `Your credit score in the report of ${reportDate} was ${creditScore}.`,
    creditScoreDisclosure,
  ].filter(Boolean);
}

/**
 * Each template maps an application to `{subject, paragraphs}`, and the private link follows the
 * last paragraph. None quotes the form's input, so the public form cannot relay text to an address.
 */
export const MAIL_TEMPLATES = {
  receipt: renderReceipt,
  consentRequest: renderConsentRequest,
  approved: renderApproval,
  declined: renderDecline,
};
