// Display names, shared by the app's English locale and the CSV export.

export const CATEGORY_NAMES = {
  plumbing: 'Plumbing',
  electrical: 'Electrical',
  appliance: 'Appliance',
  hvac: 'Heat & AC',
  other: 'Other',
};

export const PRIORITY_NAMES = { low: 'Low', normal: 'Normal', urgent: 'Urgent' };

export const STATUS_NAMES = {
  open: 'Open',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};
