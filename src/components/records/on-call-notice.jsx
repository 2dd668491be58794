import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';

export function OnCallNotice({ record }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const number = useAccount().agency.onCallPhone;
  const call = useAction(() => device.dial(number));
  const unsent = Boolean(record.sync);

  return (
    <Notice
      action={number ? { icon: 'phone', title: t('review:onCall.call', { number }), onPress: call.run } : undefined}
      icon="phone-alert-outline"
      message={unsent ? t('review:onCall.unsent') : t('review:onCall.told')}
      title={unsent ? t('review:onCall.notTold') : t('review:onCall.title')}
      tone={unsent ? 'danger' : 'primary'}
    />
  );
}
