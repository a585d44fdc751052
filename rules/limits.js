/** What one request may hold. The app's forms and the server refuse at the same point. */
export const LIMITS = {
  bodyBytes: 1024 * 1024,
  fileBytes: 25 * 1024 * 1024,
  imagePixels: 110_000_000,
  accountFileBytes: 5 * 1024 ** 3,
  nameLength: 200,
  noteLength: 5_000,
  termsLength: 200_000,
  tenantsPerLease: 12,
  leaseYears: 30,
  backBilledYears: 10,
  rangeYears: 20,
  pageSize: 200,
  firstDate: '1900-01-01',
  lastDate: '2099-12-31',
};

/** The longest side of a stored photo, which keeps the small print of a receipt readable. */
export const PHOTO_SIDE_PIXELS = 2048;
