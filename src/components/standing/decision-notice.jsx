import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';

import { ChangeLines } from './change-lines.jsx';

const LOOKS = {
  applied: { tone: 'success' },
  approved: { tone: 'success' },
  restored: { tone: 'success' },
  turnedDown: { tone: 'danger', icon: 'close-circle-outline' },
  declined: { tone: 'danger', icon: 'close-circle-outline' },
  acknowledged: { tone: 'neutral', icon: 'eye-check-outline' },
};

const CHANGED_BY_SUPERVISOR = { tone: 'warning', icon: 'pencil-outline' };

/**
 * One Decision (domain/standing/standing.js): who decided what, why and when. `about` names the record, for screens
 * other than the record's own. `discreet` leaves out the flags, the reason and the changes.
 */
export function DecisionNotice({
  decision: { kind, by, reason, flags, changes, createdAt },
  about,
  discreet,
  children,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const titleKey = discreet && kind === 'acknowledged' ? 'standing:onCall.reviewed' : `standing:decision.${kind}`;
  const title = t([titleKey, 'versions:unknown.decision'], {
    name: by.authorName,
    flags: flags?.map((flag) => t(`flags:${flag}.title`)).join(', '),
  });

  return (
    <Notice {...(LOOKS[kind] ?? CHANGED_BY_SUPERVISOR)} message={about} title={title}>
      {reason && !discreet ? (
        <Text>{kind === 'acknowledged' ? `“${reason}”` : t('review:history.reason', { reason })}</Text>
      ) : null}
      {changes && !discreet ? (
        <ChangeLines
          changes={changes}
          label={kind === 'replaced' ? t('standing:youSaved') : t('standing:notApplied')}
        />
      ) : null}
      <Text variant="detail">{t('standing:decidedAt', { time: format.dateTime(createdAt) })}</Text>
      {children}
    </Notice>
  );
}
