import { useTranslation } from 'react-i18next';

import { isUrgent } from '#domain/review/review.js';
import { reviewOf } from '#domain/standing/standing.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

/**
 * Says whether supervisors have heard of an urgent record, and offers to call the agency's on-call number.
 *
 * @param {object} props
 * @param {object} props.record
 * @param {string[]} props.flags The flags that the record's screen shows.
 */
export function OnCallNotice({ record, flags }) {
  const { t } = useTranslation();
  const { user, agency } = useAccount();
  const review = reviewOf(record, flags.filter(isUrgent), useOwnWork());
  const call = useCall(agency.onCallPhone);
  const unsent = Boolean(record.sync);

  function whereItIs() {
    if (unsent) return t('review:onCall.unsent');
    if (review) return t('standing:onCall.reviewed', { name: review.by.authorName });

    // Only the author's phone learns that a supervisor has reviewed the record, so others can say only that it was sent.
    return record.userId === user.id ? t('review:onCall.told') : t('standing:onCall.sent');
  }

  return (
    <Notice
      action={call}
      icon="phone-alert-outline"
      message={whereItIs()}
      title={unsent ? t('review:onCall.notTold') : t('review:onCall.title')}
      tone={unsent ? 'danger' : 'primary'}
    />
  );
}
