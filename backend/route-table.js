import { accountRoutes } from './features/accounts/routes.js';
import { applicationRoutes } from './features/applications/routes.js';
import { bookRoutes } from './features/books/routes.js';
import { creditRoutes } from './features/credit/routes.js';
import { documentRoutes } from './features/documents/routes.js';
import { leaseRoutes } from './features/leases/routes.js';
import { ledgerRoutes } from './features/ledger/routes.js';
import { listingRoutes } from './features/listings/routes.js';
import { mediaRoutes } from './features/media/routes.js';
import { messageRoutes } from './features/messages/routes.js';
import { noticeRoutes } from './features/notices/routes.js';
import { paymentRoutes } from './features/payments/routes.js';
import { propertyRoutes } from './features/properties/routes.js';
import { reportRoutes } from './features/reports/routes.js';
import { workOrderRoutes } from './features/work-orders/routes.js';
import { healthRoute } from './http/health.js';
import { openApiRoute } from './http/openapi.js';
import { accountDeletionRoutes } from './workflows/account-deletion/routes.js';
import { entryEditingRoutes } from './workflows/entry-editing.js';
import { homeRoute } from './workflows/home/routes.js';
import { propertyRemovalRoutes } from './workflows/property-removal.js';
import { signingRoutes } from './workflows/signing/routes.js';
import { tenancyRoutes } from './workflows/tenancy/routes.js';

/** Every route under `/api`. */
export const routeTable = [
  healthRoute,
  openApiRoute,
  ...accountRoutes,
  ...mediaRoutes,
  ...noticeRoutes,
  ...propertyRoutes,
  ...documentRoutes,
  ...leaseRoutes,
  ...bookRoutes,
  ...entryEditingRoutes,
  ...ledgerRoutes,
  ...paymentRoutes,
  ...listingRoutes,
  ...applicationRoutes,
  ...creditRoutes,
  ...workOrderRoutes,
  ...messageRoutes,
  ...reportRoutes,
  ...propertyRemovalRoutes,
  ...signingRoutes,
  ...tenancyRoutes,
  ...accountDeletionRoutes,
  homeRoute,
];
