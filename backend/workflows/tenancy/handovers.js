import { transferAutopay } from '../../features/payments/autopay.js';
import { transferOpenWorkOrders } from '../../features/work-orders/renewal.js';

/** What a renewal takes over, each as `(ctx, renewal)`. */
export const HANDOVERS = [transferAutopay, transferOpenWorkOrders];
