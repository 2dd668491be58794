import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { reports } from '#domain/reports/reports.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';
import { useHasSchedule } from '#src/shifts/use-has-schedule.js';

// Each group's reports, with their icons.
const GROUPS = {
  payroll: {
    timesheet: 'clock-outline',
    visitVerification: 'map-marker-check-outline',
    missedVisits: 'calendar-remove-outline',
  },
  records: { medicationRecord: 'pill', auditPacket: 'clipboard-check-outline', fhirRecord: 'folder-swap-outline' },
};

export function ReportsScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const client = useRecordsById('clients').get(params?.clientId);
  const hasSchedule = useHasSchedule();

  return (
    <Screen subtitle={client ? fullName(client) : undefined} title={t('reports:title')}>
      {Object.entries(GROUPS).map(([group, icons]) => (
        <Section key={group} title={t(`reports:group.${group}`)}>
          <RowGroup>
            {Object.entries(icons)
              .filter(([report]) => !client || reports[report].client !== 'never')
              .filter(([report]) => hasSchedule || report !== 'missedVisits')
              .map(([report, icon]) => (
                <ListRow
                  key={report}
                  detail={t(`reports:detail.${report}`)}
                  icon={icon}
                  title={t(`fields:value.${report}`)}
                  onPress={() => navigation.navigate(routes.report, { report, clientId: client?.id })}
                />
              ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
