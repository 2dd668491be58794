import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { routes } from '#src/navigation/routes.js';
import { useHasSchedule } from '#src/shifts/use-has-schedule.js';
import { SHIFTS_ICON } from '#src/shifts/use-shift-words.js';

/** A supervisor's way to the week of one client or one worker, in an agency that plans shifts. */
export function ScheduleRow({ clientId, workerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSchedule = useHasSchedule();

  return useAccount().isSupervisor && hasSchedule ? (
    <RowGroup>
      <ListRow
        icon={SHIFTS_ICON}
        title={t('shifts:title')}
        onPress={() => navigation.navigate(routes.schedule, { clientId, workerId })}
      />
    </RowGroup>
  ) : null;
}
