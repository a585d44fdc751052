import { accountRoutes } from './features/accounts/routes.js';
import { bookRoutes } from './features/books/routes.js';
import { documentRoutes } from './features/documents/routes.js';
import { leaseRoutes } from './features/leases/routes.js';
import { ledgerRoutes } from './features/ledger/routes.js';
import { mediaRoutes } from './features/media/routes.js';
import { noticeRoutes } from './features/notices/routes.js';
import { paymentRoutes } from './features/payments/routes.js';
import { propertyRoutes } from './features/properties/routes.js';
import { healthRoute } from './http/health.js';
import { openApiRoute } from './http/openapi.js';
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
  ...ledgerRoutes,
  ...paymentRoutes,
  ...propertyRemovalRoutes,
  ...signingRoutes,
  ...tenancyRoutes,
  homeRoute,
];
