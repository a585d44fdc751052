import { formatMoney } from '@gablebook/rules/money.js';
import { pdfWith } from '../acting/files.js';
import { THIS_MONTH } from './story.js';

// Dollars per unit, paid on `day` of every `months`th month. `varies` is the swing, in percent.
const BILLS = [
  { category: 'mortgage_interest', note: 'Mortgage interest', dollars: 265, day: 1, months: 1 },
  { category: 'mortgage_principal', note: 'Mortgage principal', dollars: 140, day: 1, months: 1 },
  {
    category: 'utilities',
    note: 'Water and trash',
    dollars: 48,
    day: 4,
    months: 1,
    varies: 20,
    multiOnly: true,
  },
  {
    category: 'cleaning_maintenance',
    note: 'Lawn and snow service',
    dollars: 22,
    day: 19,
    months: 2,
    varies: 30,
    multiOnly: true,
  },
  {
    category: 'insurance',
    note: 'Landlord policy',
    dollars: 310,
    day: 12,
    months: 6,
    receipt: true,
  },
  {
    category: 'taxes',
    note: 'County property tax',
    dollars: 620,
    day: 19,
    months: 6,
    offset: 2,
    receipt: true,
  },
];

export function planExpenses(story) {
  for (const property of story.properties) {
    for (const bill of BILLS.filter(({ multiOnly }) => !multiOnly || property.type === 'multi')) {
      for (let month = bill.offset ?? 0; month <= THIS_MONTH; month += bill.months) {
        const date = story.date(month, bill.day);
        story.on(date, () => payBill(story, property, bill, date));
      }
    }
  }
}

async function payBill(
  { landlord, random },
  property,
  { category, note, dollars, varies = 0, receipt },
  date,
) {
  const amountCents = dollars * property.units.length * (100 + random.between(-varies, varies));
  const file =
    receipt &&
    (await landlord.upload(
      pdfWith([note, property.street, `Paid ${date}: ${formatMoney(amountCents)}`]),
    ));
  await landlord.post('/transactions', {
    type: 'expense',
    category,
    amountCents,
    date,
    note,
    propertyId: property.id,
    receiptId: file?.id,
  });
}
