import { useTranslation } from 'react-i18next';

import { isUrgent } from '#domain/review/review.js';
import { reviewOf } from '#domain/standing/standing.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

// `flags` are the record's, as its screen shows them.
export function OnCallNotice({ record, flags }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { user, agency } = useAccount();
  const review = reviewOf(record, flags.filter(isUrgent), useOwnWork());
  const number = agency.onCallPhone;
  const call = useAction(() => device.dial(number));
  const unsent = Boolean(record.sync);

  function whereItIs() {
    if (unsent) return t('review:onCall.unsent');
    if (review) return t('standing:onCall.reviewed', { name: review.by.authorName });

    // Only the author's phone hears when the item is closed.
    return record.userId === user.id ? t('review:onCall.told') : t('standing:onCall.sent');
  }

  return (
    <Notice
      action={number ? { icon: 'phone', title: t('review:onCall.call', { number }), onPress: call.run } : undefined}
      icon="phone-alert-outline"
      message={whereItIs()}
      title={unsent ? t('review:onCall.notTold') : t('review:onCall.title')}
      tone={unsent ? 'danger' : 'primary'}
    />
  );
}
