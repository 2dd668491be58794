import { useTranslation } from 'react-i18next';

import { RENEWAL_GRACE } from '#domain/records/renewal.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useBetweenVisits, useRenewal, useSignInAgain } from '#src/sign-in/use-renewal.js';

/** A Notice with the button that renews the sign-in. The screen stays as it is meanwhile. */
export function SignInAgainNotice(notice) {
  const { button, failure } = useSignInAgain();

  return (
    <>
      <Notice action={button} icon="account-clock-outline" tone="warning" {...notice} />
      {failure ? <Notice {...failure} /> : null}
    </>
  );
}

function ComingRenewal({ stage, dueAt }) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!useBetweenVisits()) return null;

  return (
    <SignInAgainNotice
      message={t('auth:renewal.why')}
      title={t('auth:renewal.before', { day: format.day(stage === 'soon' ? dueAt : dueAt + RENEWAL_GRACE) })}
      tone={stage === 'soon' ? 'primary' : 'warning'}
    />
  );
}

/** Home's notice of a sign-in to renew. In a visit it shows only once reads have stopped, which bears on her doses. */
export function RenewalNotice() {
  const { t } = useTranslation();
  const renewal = useRenewal();

  if (!renewal) return null;
  if (renewal.stage !== 'lapsed') return <ComingRenewal {...renewal} />;

  return <SignInAgainNotice message={t('auth:renewal.lapsed.message')} />;
}
