import { useTranslation } from 'react-i18next';

import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

/** Puts a credential into words. `warning` and `namedWarning` give a Chip's props for one that needs renewal. */
export function useCredentialWords() {
  const { t } = useTranslation();
  const format = useFormat();

  const dates = ({ issuedOn, expiresOn }) =>
    joinWithDots([
      issuedOn && t('credentials:issued', { date: format.date(issuedOn) }),
      expiresOn ? t('credentials:until', { date: format.date(expiresOn) }) : t('credentials:neverExpires'),
    ]);

  function warning({ status, daysLeft }) {
    if (status === 'expired') return { label: t('credentials:expired'), tone: 'danger' };

    return {
      label: daysLeft === 0 ? t('credentials:expiresToday') : t('credentials:expiresIn', { count: daysLeft }),
      tone: 'warning',
    };
  }

  function namedWarning(credential) {
    const { label, tone } = warning(credential);

    return { label: `${credential.name}: ${label}`, tone };
  }

  return { dates, warning, namedWarning };
}
