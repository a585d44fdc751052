import { LANDLORD, LISTING_TITLE, PROPERTY_NAME, TENANTS, UNIT_LABEL } from './oversized-data.js';

const UNIT_NAME = `${PROPERTY_NAME} · ${UNIT_LABEL}`;
const TENANT_NAMES = TENANTS.map(({ name }) => name).join(', ');

const getLeaseParams = ({ lease }) => ({ id: lease.id });

// Each entry is `[pattern, title, getParams, variant]`. `getParams(data)` returns the values of the
// route's dynamic segments and of its query string, from the result of `createOversizedData`.
// `variant` names a second case of the same pattern.
const ROUTES_BY_ROLE = {
  landlord: [
    ['/documents/[id]', `Lease for ${UNIT_NAME}`, ({ lease }) => ({ id: lease.documentId })],
    ['/inbox', 'Notifications'],
    ['/ledger/[id]', 'Ledger', getLeaseParams],
    ['/home', 'Home'],
    ['/more', 'More'],
    ['/+not-found', 'Not found'],
    ['/properties', 'Properties'],
    ['/properties/[id]', PROPERTY_NAME, ({ property }) => ({ id: property.id })],
    ['/units/[id]', UNIT_NAME, ({ unit }) => ({ id: unit.id })],
    ['/listings/new', 'New listing', ({ unit }) => ({ unitId: unit.id })],
    ['/listings/[id]', 'Listing', ({ listing }) => ({ id: listing.id })],
    ['/listings/[id]/edit', 'Edit listing', ({ listing }) => ({ id: listing.id })],
    ['/applications', 'Applications'],
    ['/applications/[id]', 'Application', ({ application }) => ({ id: application.id })],
    ['/leases', 'Leases'],
    ['/leases/new', 'New lease', ({ listing }) => ({ unitId: listing.unitId })],
    ['/leases/[id]', 'Lease', getLeaseParams],
    ['/leases/[id]', 'Lease', ({ draftLease }) => ({ id: draftLease.id }), 'draft'],
    ['/leases/[id]/edit', 'Edit lease', ({ draftLease }) => ({ id: draftLease.id })],
    ['/leases/[id]/renew', 'Renew lease', getLeaseParams],
    ['/work-orders', 'Work orders'],
    ['/work-orders/new', 'New work order'],
    ['/work-orders/summary', 'Repair summary'],
    ['/work-orders/[id]', 'Work order #1', ({ order }) => ({ id: order.id })],
    ['/messages', 'Messages'],
    ['/threads/[leaseId]', TENANT_NAMES, ({ lease }) => ({ leaseId: lease.id })],
    ['/accounting', 'Accounting'],
    ['/accounting/[id]', 'Expense', ({ expense }) => ({ id: expense.id })],
    ['/reports?report=rent-roll', 'Reports'],
    ['/reports?report=income-expense', 'Reports'],
    ['/reports?report=delinquency', 'Reports'],
    ['/settings', 'Settings'],
    ['/notification-settings', 'Notification settings'],
  ],
  tenant: [
    ['/portal', 'Home'],
    ['/gateway-return', 'Home'],
    ['/payments', 'Payments'],
    ['/pay/[leaseId]', 'Pay rent', ({ lease }) => ({ leaseId: lease.id })],
    ['/payments/[id]', 'Payment', ({ payment }) => ({ id: payment.id })],
    ['/repairs', 'Repairs'],
    ['/repairs/new', 'Report a problem'],
    ['/work-orders/[id]', 'Repair #1', ({ order }) => ({ id: order.id })],
    ['/chat', LANDLORD.name],
    ['/account', 'Settings'],
    ['/invite', 'Join your home'],
    ['/invite/[code]', 'Join your home', () => ({ code: 'ABCD2345' })],
  ],
  visitor: [
    ['/', 'Sign in'],
    ['/listing/[slug]', LISTING_TITLE, ({ listing }) => ({ slug: listing.publicSlug })],
    [
      '/application/[privateKey]',
      'Your application',
      ({ applicationKey }) => ({ privateKey: applicationKey }),
    ],
  ],
};

function buildPath(pattern, params) {
  const query = new URLSearchParams(params);
  const pathname = pattern.replace(/\[(\w+)\]/g, (segment, name) => {
    query.delete(name);
    return params[name];
  });
  return query.size > 0 ? `${pathname}?${query}` : pathname;
}

export const ROUTE_CASES = Object.entries(ROUTES_BY_ROLE).flatMap(([role, routes]) =>
  routes.map(([pattern, title, getParams, variant]) => ({
    role,
    name: variant ? `${pattern} (${variant})` : pattern,
    route: pattern.split('?')[0],
    title,
    getPath: (data) => buildPath(pattern, getParams?.(data)),
  })),
);
