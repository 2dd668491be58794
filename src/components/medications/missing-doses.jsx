import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Notice } from '#src/components/notice.jsx';
import { useRound } from '#src/medications/use-round.js';

/** Says whose doses the phone lacks, beside a list or figures that are whole for the other clients. */
export function MissingDoses({ clientIds = [] }) {
  const { t } = useTranslation();
  const { clientsById } = useRound();
  const only = clientIds.length === 1 && clientsById.get(clientIds[0]);

  if (clientIds.length === 0) return null;

  return (
    <Notice
      icon="cloud-off-outline"
      message={
        only
          ? t('medications:round.missingFor', { name: fullName(only) })
          : t('medications:round.missing', { count: clientIds.length })
      }
      tone="neutral"
    />
  );
}
