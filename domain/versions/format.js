/**
 * The format of this release. One number covers what a phone stores, what it sends and what the server keeps. docs/sync.md,
 * under "Versions", says when to raise it.
 */
export const FORMAT = 2;

/** The format of a push, an outbox item or an agency that names none. */
export const FIRST_FORMAT = 1;

/** Whether an app of this format is too old to chart the agency's orders. */
export const isTooOldFor = (agency, format = FORMAT) => format < (agency.oldestFormat ?? FIRST_FORMAT);
