import { planExpenses } from './expenses.js';
import { planLeasing } from './leasing.js';
import { planListings } from './listings.js';
import { planMessages } from './messages.js';
import { planRent } from './rent.js';
import { planWorkOrders } from './work-orders.js';

/** Each plans its part of the sample's story. Events of one day happen in this order. */
export const CHAPTERS = [
  planLeasing,
  planRent,
  planExpenses,
  planWorkOrders,
  planListings,
  planMessages,
];
