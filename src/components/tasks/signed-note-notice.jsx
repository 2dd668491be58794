import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { visitDaysFor } from '#domain/visits/visit-span.js';
import { Notice } from '#src/components/notice.jsx';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

/** Once a visit has a waiver note, says that changing a task's result will not change it. `day` is any day of the visit. */
export function SignedNoteNotice({ clientId, visitId, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records } = useRecords('waiverNotes', { clientId, ...visitDaysFor({ from: day, to: day }) });
  const note = records.find((one) => one.visitId === visitId && !one.voided);
  const open = () => navigation.navigate(routes.waiverNote, { clientId, id: note.id, day: note.day });

  return note ? (
    <Notice
      action={{ title: t('tasks:signed.open'), onPress: open }}
      icon="file-sign"
      message={t('tasks:signed.message')}
      tone="neutral"
    />
  ) : null;
}
