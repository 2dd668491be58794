import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq.js';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { useDoseClashes } from '#src/medications/use-dose-clashes.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { useRound } from '#src/medications/use-round.js';
import { routes } from '#src/navigation/routes.js';

/** Tells a worker of each dose that both she and someone else recorded. */
export function RecordedTwice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { clientsById, today } = useRound();

  return useDoseClashes().map(({ kind, entry, records }) => {
    const client = clientsById.get(entry.clientId);
    const isUrgent = kind !== 'recordedTwice';

    return client ? (
      <Notice
        key={entry.id}
        action={{
          title: t('medications:twice.open'),
          onPress: () => navigation.navigate(routes.dose, entryParams(entry)),
        }}
        message={t('medications:twice.message', {
          client: fullName(client),
          drug: entry.drugName,
          when: whenLabel(format, entry.scheduledAt ?? entry.givenAt, today),
          names: uniq(records.map(({ authorName }) => authorName)).join(', '),
        })}
        title={isUrgent ? t(`flags:${kind}.title`) : t('medications:twice.title')}
        tone={isUrgent ? 'danger' : 'warning'}
      />
    ) : null;
  });
}
