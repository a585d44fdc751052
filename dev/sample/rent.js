import { plusDays } from '@gablebook/rules/calendar.js';
import { finishJobs } from '../controls.js';
import { THIS_MONTH } from './story.js';

const promptly = (month, random) => ({ daysLate: random.between(0, 3) });

/** How each kind of tenant pays in a month: how late, and what share. Null is not at all. */
const HABITS = {
  bank: promptly,
  card: () => ({ daysLate: 0 }),
  check: (month, random) => ({ daysLate: random.between(1, 4) }),
  sometimesLate: (month) => ({ daysLate: month % 5 === 2 ? 11 : 2 }),
  leavesOwing: (month) => (month === 11 ? null : { daysLate: month === 8 ? 14 : 3 }),
  fallingBehind: (month) => ({ daysLate: 3, share: month >= THIS_MONTH - 2 ? 0.3 : 1 }),
  behindThisMonth: (month) => (month === THIS_MONTH ? null : { daysLate: 1 }),
  pendingThisMonth: (month) => ({ daysLate: 3, staysPending: month === THIS_MONTH }),
};

const AUTOPAY_TENANTS = ['Ruth Okafor', 'Maja Lindqvist', 'Marcus Bell'];
const CREDIT_REPORTING_TENANTS = ['Ruth Okafor', 'Sam Ferreira', 'Farah Haddad'];

export function planRent(story) {
  for (const tenancy of story.tenancies) {
    planRentOptions(story, tenancy);
    const lastMonth = tenancy.leaves ? tenancy.from + 11 : THIS_MONTH;
    for (let month = Math.max(0, tenancy.from); month <= lastMonth; month += 1) {
      const habit = HABITS[tenancy.pays](month, story.random);
      if (!habit) continue;
      for (const day of dueDays(tenancy, month)) {
        story.on(plusDays(story.date(month, day), habit.daysLate), () =>
          payWhatIsDue(story, tenancy, habit),
        );
      }
    }
  }
}

/** The tenant opts in the day before moving in. Autopay then leaves their habit nothing to pay. */
function planRentOptions(story, tenancy) {
  const [{ name }] = tenancy.tenants;
  const date = plusDays(tenancy.startOn, -1);
  const enableOption = (option) =>
    tenancy.tenant.put(`/leases/${tenancy.lease.id}/${option}`, {
      active: true,
      ...tenancy.payWith,
    });
  if (AUTOPAY_TENANTS.includes(name)) story.on(date, () => enableOption('autopay'));
  if (CREDIT_REPORTING_TENANTS.includes(name))
    story.on(date, () => enableOption('credit-reporting'));
}

/** A lease that starts or renews in mid-month has rent due on that day. */
function dueDays({ from, day }, month) {
  if (month === from) return [day];
  return month === from + 12 ? new Set([1, day]) : [1];
}

async function payWhatIsDue({ site, landlord, random }, tenancy, { share = 1, staysPending }) {
  for (const { id: leaseId } of [tenancy.lease, tenancy.renewal].filter(Boolean)) {
    const { dueCents } = await landlord.get(`/leases/${leaseId}`);
    const amountCents = share === 1 ? dueCents : Math.round((dueCents * share) / 5000) * 5000;
    if (amountCents === 0) continue;
    if (tenancy.onPaper) {
      await landlord.post('/payments', {
        leaseId,
        amountCents,
        method: 'offline',
        note: `Check ${random.between(1001, 1999)}`,
      });
    } else {
      const pay = () =>
        tenancy.tenant.post('/payments', { leaseId, amountCents, ...tenancy.payWith });
      await (staysPending ? whileGatewayHolds(site, pay) : pay());
    }
  }
}

async function whileGatewayHolds(site, pay) {
  await finishJobs(site);
  await site.store.set('switch payments', 'hold');
  await pay();
  await finishJobs(site);
  await site.store.set('switch payments', 'succeed');
}
