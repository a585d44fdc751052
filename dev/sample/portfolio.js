// The sample landlord's properties and tenants. All of them are made up.

export const LANDLORD = { name: 'Dana Whitfield', email: 'dana@example.com' };

const person = (name) => ({
  name,
  email: `${name.split(' ')[0].normalize('NFD').replace(/\W/g, '').toLowerCase()}@example.com`,
});

/**
 * `from` is the month of moving in, counted from the sample's first, and `day` its day.
 * `pays` names a habit. A tenancy renews after a year unless it `leaves`.
 */
const tenancy = (names, from, pays, more) => ({
  tenants: names.map(person),
  from,
  day: 1,
  pays,
  ...more,
});

const unit = (label, beds, baths, rent, ...tenancies) => ({
  label,
  beds,
  baths,
  rentCents: rent * 100,
  depositCents: rent * 100,
  tenancies,
});

export const PROPERTIES = [
  {
    name: 'Alder Court',
    street: '412 Alder Court',
    city: 'Columbus',
    state: 'OH',
    zip: '43206',
    type: 'multi',
    units: [
      unit('1A', 2, 1, 1350, tenancy(['Ruth Okafor', 'Leo Okafor'], 0, 'bank')),
      unit('1B', 1, 1, 1200, tenancy(['Maja Lindqvist'], 0, 'card')),
      unit('2A', 1, 1, 1150, tenancy(['Colin Reyes'], 0, 'leavesOwing', { leaves: true })),
      unit('2B', 1, 1, 1000, tenancy(['Sam Ferreira'], 4, 'behindThisMonth')),
      unit('3A', 2, 1.5, 1425, tenancy(['José Muñoz'], 0, 'bank')),
      unit('3B', 2, 1, 1275, tenancy(['Tessa Brandt'], 0, 'sometimesLate')),
    ],
  },
  {
    name: 'Harbor Row',
    street: '88 Harbor Row',
    city: 'Sandusky',
    state: 'OH',
    zip: '44870',
    type: 'multi',
    units: [
      unit('1', 0, 1, 825, tenancy(['Walter Nash'], -7, 'check', { onPaper: true })),
      unit('2', 1, 1, 950, tenancy(['Priya Raman'], 0, 'pendingThisMonth')),
      unit(
        '3',
        1,
        1,
        975,
        tenancy(['Owen Gallagher'], 0, 'bank', { leaves: true }),
        tenancy(['Imani Cole'], 12, 'bank', { day: 15 }),
      ),
      unit('4', 2, 1, 1125, tenancy(['Hana Sato', 'Ben Ortiz'], 1, 'card', { day: 10 })),
      unit('10', 2, 2, 1300, tenancy(['Greta Olsen'], 0, 'fallingBehind')),
    ],
  },
  {
    name: 'Maple Duplex',
    street: '27 Maple Street',
    city: 'Dayton',
    state: 'OH',
    zip: '45402',
    type: 'multi',
    units: [
      unit('Lower', 2, 1, 1050, tenancy(['Edith Park'], -20, 'check', { onPaper: true })),
      unit('Upper', 2, 1, 1100, tenancy(['Noah Kimura'], 3, 'bank')),
    ],
  },
  {
    name: '18 Birch Lane',
    street: '18 Birch Lane',
    city: 'Worthington',
    state: 'OH',
    zip: '43085',
    type: 'single',
    units: [unit('House', 3, 2, 2150, tenancy(['Marcus Bell', 'Alicia Bell'], 0, 'bank'))],
  },
  {
    name: '5 Quarry Road',
    street: '5 Quarry Road',
    city: 'Dublin',
    state: 'OH',
    zip: '43017',
    type: 'single',
    units: [unit('House', 4, 2.5, 2590, tenancy(['Farah Haddad'], 0, 'bank', { day: 14 }))],
  },
];

export const LEASE_TERMS = [
  '1. Use. The home is for the tenants named here to live in. It may not be sublet without written consent.',
  '2. Utilities. The landlord pays for water and trash. The tenant pays for gas, power and internet.',
  '3. Repairs. The tenant reports problems promptly. The landlord gives a day of notice before entering, except in an emergency.',
  '4. Moving out. The deposit is returned within 30 days, with a list of anything kept.',
].join('\n\n');
