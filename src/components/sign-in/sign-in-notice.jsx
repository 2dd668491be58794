import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';

const TONES = { failed: 'danger', 'awaiting-approval': 'primary', 'signed-out': 'success', chosen: 'primary' };

/** Why someone must sign in, or how her last try went. `notice` is one of the notices in auth.json, and `name` the last user's. */
export function SignInNotice({ notice, name }) {
  const { t } = useTranslation();

  return notice ? (
    <Notice
      announce
      message={t(`auth:notices.${notice}.message`, { name })}
      title={t(`auth:notices.${notice}.title`)}
      tone={TONES[notice] ?? 'warning'}
    />
  ) : null;
}
