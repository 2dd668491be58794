import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { codeWithModifiers, coversDay } from '#domain/authorizations/authorizations.js';
import { addDays } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { AUTHORIZATION_ICON, outlookStatus } from '#src/authorizations/authorization-words.js';
import { DeskPage } from '#src/components/desk/desk-page.jsx';
import { Table } from '#src/components/desk/table.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { useAllOutlooks } from '#src/desk/use-all-outlooks.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { routes } from '#src/navigation/routes.js';

const SOON_DAYS = 30;

function columnsOf({ t, format, today, clients }) {
  // Only the server knows all the visits that a new authorization covers.
  const countedOf = ({ authorization, outlook }) => (authorization.receivedAt == null ? null : outlook);
  const weekOf = (row) => (coversDay(row.authorization, today) ? countedOf(row)?.week : null);
  const balanceOf = (row) => countedOf(row)?.total ?? weekOf(row);
  const statusOf = (row) => countedOf(row) && outlookStatus(t, format, row.outlook, today);
  const number = (amount) => (amount == null ? null : format.number(amount).replace('-', '−'));

  const figure = (id) => ({
    ...{ id, title: t(`desk:units.${id}`), width: id === 'scheduled' ? 96 : 80, numeric: true },
    text: (row) => number(balanceOf(row)?.[id]),
    // With both limits, the week's figure goes below the total.
    detail: (row) =>
      weekOf(row) && t('desk:units.week', { figure: row.outlook.total ? number(weekOf(row)[id]) : '' }).trim(),
    sortBy: (row) => balanceOf(row)?.[id],
    color: (row) => (balanceOf(row)[id] < 0 || weekOf(row)?.[id] < 0 ? 'danger' : null),
  });

  return [
    {
      ...{ id: 'client', title: t('fields:entity.clients'), width: 150 },
      text: ({ authorization: { clientId } }) => clients.has(clientId) && fullName(clients.get(clientId)),
    },
    {
      ...{ id: 'service', title: t('fields:name.serviceCode'), width: 150 },
      text: ({ authorization }) => codeWithModifiers(authorization),
      detail: ({ authorization }) => joinWithDots([authorization.payer, authorization.authorizationNo]),
    },
    {
      ...{ id: 'lastDay', title: t('fields:name.lastDay'), width: 130 },
      text: ({ authorization }) => format.date(authorization.lastDay),
      detail: ({ authorization }) => t('authorizations:rule.since', { date: format.date(authorization.firstDay) }),
      sortBy: ({ authorization }) => authorization.lastDay,
    },
    ...['limit', 'used', 'scheduled', 'left'].map(figure),
    {
      ...{ id: 'status', title: t('fields:name.status'), width: 170 },
      text: (row) => (row.authorization.receivedAt == null ? t('authorizations:notCounted') : statusOf(row)?.label),
      color: (row) => statusOf(row)?.tone ?? 'muted',
      // Those that run out, then the others as they end, and last the ended ones.
      sortBy: ({ authorization: { lastDay }, outlook }) =>
        lastDay < today ? null : `${outlook?.runsOut ? 1 : 2} ${outlook?.runsOut?.day ?? lastDay}`,
    },
  ];
}

const filtersOf = (t, today) =>
  Object.entries({
    short: ({ authorization, outlook }) =>
      authorization.lastDay >= today && Boolean(outlook?.runsOut || outlook?.week?.left < 0),
    ending: ({ authorization: { lastDay } }) => lastDay >= today && lastDay <= addDays(today, SOON_DAYS),
    ended: ({ authorization: { lastDay } }) => lastDay < today,
  }).map(([value, keeps]) => ({ value, keeps, label: t(`desk:units.filter.${value}`, { days: SOON_DAYS }) }));

/** Every client's authorizations, with those that run out first at the top. */
export function AllAuthorizationsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const clients = useRecordsById('clients');
  const { rows, counting, ...result } = useAllOutlooks();
  const columns = useMemo(() => columnsOf({ t, format, today, clients }), [t, format, today, clients]);
  const filters = useMemo(() => filtersOf(t, today), [t, today]);
  const importFile = { title: t('authorizations:import'), onPress: () => navigation.navigate(routes.importFile) };

  return (
    <Screen
      fullWidth
      actions={[{ icon: 'file-import-outline', label: importFile.title, onPress: importFile.onPress }]}
      scroll={false}
      title={t('authorizations:title')}
    >
      <DeskPage>
        <Table
          columns={columns}
          empty={{
            icon: AUTHORIZATION_ICON,
            title: t('authorizations:empty.title'),
            message: t('desk:units.empty'),
            action: importFile,
          }}
          filters={filters}
          firstSort={{ id: 'status' }}
          footer={counting && rows.length > 0 ? <Text variant="detail">{t('desk:units.counting')}</Text> : null}
          label={t('authorizations:title')}
          result={result}
          rows={rows}
          onOpen={({ authorization: { clientId } }) => navigation.navigate(routes.authorizations, { clientId })}
        />
      </DeskPage>
    </Screen>
  );
}
