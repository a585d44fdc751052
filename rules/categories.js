const INCOME_CATEGORIES = ['rent', 'late_fee', 'other_income', 'security_deposit'];

/** The line of IRS Schedule E on which each deductible expense is reported. */
export const SCHEDULE_E_LINES = {
  advertising: 5,
  travel: 6,
  cleaning_maintenance: 7,
  commissions: 8,
  insurance: 9,
  professional_fees: 10,
  management_fees: 11,
  mortgage_interest: 12,
  other_interest: 13,
  repairs: 14,
  supplies: 15,
  taxes: 16,
  utilities: 17,
  other_expense: 19,
};

export const EXPENSE_CATEGORIES = [
  ...Object.keys(SCHEDULE_E_LINES),
  'capital_improvement',
  'mortgage_principal',
];

export const CATEGORIES_BY_TYPE = { income: INCOME_CATEGORIES, expense: EXPENSE_CATEGORIES };

/** Money that moves but is neither earned nor deductible, so it is no part of net income. */
export const BELOW_NET_CATEGORIES = [
  'security_deposit',
  'capital_improvement',
  'mortgage_principal',
];

export const INCOME_CATEGORY_OF_CHARGE = {
  rent: 'rent',
  late_fee: 'late_fee',
  deposit: 'security_deposit',
  other: 'other_income',
};

export const CATEGORY_NAMES = {
  rent: 'Rent',
  late_fee: 'Late fees',
  other_income: 'Other income',
  security_deposit: 'Security deposits',
  advertising: 'Advertising',
  travel: 'Auto and travel',
  cleaning_maintenance: 'Cleaning and maintenance',
  commissions: 'Commissions',
  insurance: 'Insurance',
  professional_fees: 'Legal and professional fees',
  management_fees: 'Management fees',
  mortgage_interest: 'Mortgage interest',
  other_interest: 'Other interest',
  repairs: 'Repairs',
  supplies: 'Supplies',
  taxes: 'Taxes',
  utilities: 'Utilities',
  other_expense: 'Other expenses',
  capital_improvement: 'Capital improvements',
  mortgage_principal: 'Mortgage principal',
};
