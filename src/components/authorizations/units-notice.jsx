import { useTranslation } from 'react-i18next';

import { unitWarningText } from '#src/authorizations/authorization-words.js';
import { useVisitWarning } from '#src/authorizations/use-visit-warning.js';
import { Notice } from '#src/components/notice.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';

/**
 * Warns before and during a visit that its units may not be paid for.
 *
 * @param {object} props
 * @param {{ clientId, programId, serviceCode, day? }} props.service A visit, or what is chosen for one.
 * @param {string} [props.whose] The client's name, where several are on the screen.
 */
export function UnitsNotice({ service, whose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isSupervisor } = useAccount();
  const warning = useVisitWarning(service);

  if (!warning) return null;

  return (
    <Notice
      message={t(isSupervisor ? 'authorizations:advice.supervisor' : 'authorizations:advice.caregiver')}
      title={[whose, unitWarningText(t, format, warning)].filter(Boolean).join(': ')}
      tone="warning"
    />
  );
}
