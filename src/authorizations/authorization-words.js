import { joinWithDots } from '#src/i18n/join-with-dots.js';

export const AUTHORIZATION_ICON = 'file-certificate-outline';

/** A service's rule in one line, such as "15 minutes · Rounded by day · UN (2), UP (3)". */
export const serviceRuleText = (t, format, { unitLength, roundedPer, groupModifiers, appliesAt }) =>
  joinWithDots([
    t(`authorizations:unitLength.${unitLength}`),
    unitLength !== 'day' && t(`authorizations:rule.rounded.${roundedPer}`),
    groupModifiers.map(({ size, modifier }) => `${modifier} (${size})`).join(', '),
    appliesAt != null && t('authorizations:rule.since', { date: format.date(appliesAt) }),
  ]);

/** @param {import('#domain/authorizations/unit-warnings.js').UnitWarning} warning */
export const unitWarningText = (t, format, { kind, serviceCode, day, count, weekly }) =>
  t(`authorizations:warning.${kind}${weekly ? 'ThisWeek' : ''}`, {
    code: serviceCode,
    date: day && format.date(day),
    count,
  });

/** The two lines that tell a Balance. `period` is 'total' or 'week'. */
export const balanceLines = (t, { limit, used, scheduled, left }, period) => [
  t(`authorizations:balance.${period}`, { used, count: limit }),
  joinWithDots([
    scheduled > 0 && t('authorizations:balance.scheduled', { count: scheduled }),
    left < 0 ? t('authorizations:balance.over', { count: -left }) : t('authorizations:balance.left', { count: left }),
  ]),
];

/** A Chip's props for an Outlook that has ended, not begun or will run out, and otherwise null. */
export function outlookStatus(t, format, { authorization: { firstDay, lastDay }, runsOut }, today) {
  if (lastDay < today) return { label: t('authorizations:status.ended') };
  if (runsOut) {
    const label = t(`authorizations:status.${runsOut.cause}`, { date: format.date(runsOut.day) });

    return { label, icon: 'calendar-alert', tone: runsOut.cause === 'used' ? 'danger' : 'warning' };
  }

  return firstDay > today ? { label: t('authorizations:status.notBegun'), tone: 'primary' } : null;
}
