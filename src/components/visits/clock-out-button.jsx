import { useTranslation } from 'react-i18next';

import { useClockOut } from '#src/visits/use-clock-out.js';

import { PunchButton } from './punch-button.jsx';
import { WithStillToRecord } from './with-still-to-record.jsx';

export function ClockOutButton({ visit }) {
  return (
    <WithStillToRecord visit={visit}>{(items) => <ClockOut stillToRecord={items} visit={visit} />}</WithStillToRecord>
  );
}

function ClockOut({ visit, stillToRecord }) {
  const { t } = useTranslation();
  const { press, busy } = useClockOut(visit, stillToRecord);

  return <PunchButton busy={busy} icon="logout" title={t('clock:clockOut')} onPress={press} />;
}
