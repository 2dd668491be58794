import { staysText } from '#domain/groups/stays.js';

export const GROUP_ICON = 'account-group-outline';

/** A client's stays in words. `time` spells an instant. */
export const staysLabel = (t, stays, time) =>
  staysText(stays, { time, start: t('fields:stays.start'), end: t('fields:stays.end') }) || t('fields:stays.none');
