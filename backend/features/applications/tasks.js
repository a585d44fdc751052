import { sendApplicantMail } from './notifications.js';
import { sendScreeningRequest } from './screening.js';

export const applicationTasks = { sendApplicantMail, sendScreeningRequest };
