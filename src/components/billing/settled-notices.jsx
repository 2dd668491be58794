import { useTranslation } from 'react-i18next';

import { settlementOf } from '#domain/billing/settlements.js';
import { DAILY_AUDIT_ICON, problemsLabel } from '#src/billing/billing-words.js';
import { Notice } from '#src/components/notice.jsx';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

/** Tells a supervisor which of a visit's ClientVisits were settled in the daily audit. */
export function SettledNotices({ members }) {
  const { t } = useTranslation();

  return members.filter(settlementOf).map((member) => {
    const { outcome, problems } = settlementOf(member);

    return (
      <Notice
        key={member.clientId}
        icon={DAILY_AUDIT_ICON}
        message={t('billing:settledNotice', { problems: problemsLabel(t, problems) })}
        title={joinWithDots([t(`billing:settled.${outcome}`), members.length > 1 && member.clientName])}
        tone="neutral"
      />
    );
  });
}
