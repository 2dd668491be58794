import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useCall } from '#src/hooks/use-call.js';
import { useRound } from '#src/medications/use-round.js';

function useUpdateWords() {
  const { t } = useTranslation();
  const call = useCall(useAccount().agency.onCallPhone);

  return {
    icon: 'cellphone-arrow-down',
    title: t('versions:update'),
    message: t('versions:doses.message', {
      meanwhile: call ? t('versions:doses.callOnCall') : t('versions:doses.callSupervisor'),
    }),
    action: call,
  };
}

/** Says on Home that this app is too old to chart the agency's orders. Otherwise it draws nothing. */
export function UpdateNotice() {
  const words = useUpdateWords();

  return useRound().mustUpdate ? <Notice {...words} tone="warning" /> : null;
}

function UpdateScreen({ headerless }) {
  const { t } = useTranslation();
  const { action, ...words } = useUpdateWords();

  return (
    <Screen footer={action ? <Button {...action} /> : null} headerless={headerless} title={t('medications:title')}>
      <EmptyState {...words} />
    </Screen>
  );
}

/** Wraps a screen that reads orders, so that an app which is too old for them asks for an update in its place. */
export const unlessTooOld = (OrdersScreen, { headerless } = {}) =>
  function UnlessTooOld(props) {
    return useRound().mustUpdate ? <UpdateScreen headerless={headerless} /> : <OrdersScreen {...props} />;
  };
