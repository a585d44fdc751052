import { APPLICATION_INPUT } from '../../support/listings.js';
import { fillFields, getText, pressButton } from './actions.js';
import { expect } from './fixtures.js';

export const fillApplicantDetails = (page) =>
  fillFields(page, {
    'Date of birth': '4/23/1991',
    'Monthly income': '$4,600',
    Employer: APPLICATION_INPUT.employer,
    'Prior address': APPLICATION_INPUT.priorAddress,
  });

export const toggleConsent = (page) =>
  page.getByRole('switch', { name: /I consent to screening/ }).click();

/** Submits `APPLICATION_INPUT` through the form on the open listing page. */
export async function submitApplicationForm(page) {
  await fillFields(page, {
    'Full name': APPLICATION_INPUT.fullName,
    'E-mail': APPLICATION_INPUT.applicantEmail,
  });
  await fillApplicantDetails(page);
  await toggleConsent(page);
  await pressButton(page, 'Submit application');
  await expect(getText(page, 'Application sent')).toBeVisible();
}

/** Returns the public link that the landlord's open listing screen shows. */
export const readPublicUrl = (page) => getText(page, /\/listing\/\w+$/).textContent();
