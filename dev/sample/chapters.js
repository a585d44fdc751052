import { planExpenses } from './expenses.js';
import { planLeasing } from './leasing.js';
import { planRent } from './rent.js';

/** Each plans its part of the sample's story. Events of one day happen in this order. */
export const CHAPTERS = [planLeasing, planRent, planExpenses];
