/** Sets a category's column apart from a field of the same name, and keeps the name from starting a formula. */
export const SALES_HEADING_START = 'Sales:';

/** The headings of an export besides its amounts. An import reads the first three back. */
export const HEADINGS = {
  date: 'Date',
  status: 'Status',
  note: 'Note',
  savedBy: 'Saved by',
  closedBy: 'Closed by',
  closedAt: 'Closed at',
  reopenReason: 'Reopen reason',
} as const;
