import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OFFLINE_CODES } from '#src/errors/coded-error.js';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';
import { selectUnsentPunch } from '#src/visits/unsent-punches.js';
import { useOpenVisit } from '#src/visits/use-open-visit.js';

// A phone can have a signal and still get no answer, and then nobody could sign in on it.
const selectRenewal = ({ sync: { online, push, renewal } }) =>
  online && !OFFLINE_CODES.includes(push.error) && renewal.stage !== 'fresh' ? renewal : null;

/** The `stage` and `dueAt` of this phone's sign-in once it should be renewed and can be. Otherwise null. */
export const useRenewal = () => useSelector(selectRenewal);

/** Whether the user is known to be in no visit. A punch that waits for GPS is part of its visit. */
export function useBetweenVisits() {
  const { visit, loading } = useOpenVisit();
  const punch = useSelector(selectUnsentPunch);

  return !visit && !loading && punch.waiting === 0;
}

/** The props of the Button that opens the agency's sign-in page, and of the Notice for its last `failure`, if any. */
export function useSignInAgain() {
  const { t } = useTranslation();
  const session = useSession();
  const [problem, setProblem] = useState(null);

  const { run, busy } = useAction(async () => {
    setProblem(null);
    setProblem(await session.renewSignIn());
  });

  return {
    button: { busy, title: t('auth:renewal.action'), onPress: run },
    failure: problem && {
      announce: true,
      tone: 'danger',
      title: t(`auth:notices.${problem}.title`),
      // The usual message is about the agency code, which is not typed here.
      message: problem === 'failed' ? t('auth:renewal.failed') : t(`auth:notices.${problem}.message`),
    },
  };
}
