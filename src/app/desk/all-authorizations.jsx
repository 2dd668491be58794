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
  const isCounted = ({ authorization }) => authorization.receivedAt != null;
  const outlookOf = (row) => (isCounted(row) ? row.outlook() : null);
  const lastOutlookOf = (row) => (isCounted(row) ? row.lastOutlook : null);
  const weekOf = (outlook) => (outlook && coversDay(outlook.authorization, today) ? outlook.week : null);
  const balanceOf = (outlook) => outlook?.total ?? weekOf(outlook);
  const statusOf = (outlook) => (outlook ? outlookStatus(t, format, outlook, today) : null);
  const statusText = (row, outlook) => (isCounted(row) ? statusOf(outlook)?.label : t('authorizations:notCounted'));
  const number = (amount) => (amount == null ? null : format.number(amount).replace('-', '−'));

  const figure = (id) => ({
    ...{ id, title: t(`desk:units.${id}`), width: id === 'scheduled' ? 96 : 80, numeric: true },
    text: (row) => number(balanceOf(outlookOf(row))?.[id]),
    sortBy: (row) => balanceOf(lastOutlookOf(row))?.[id],
    color: (row) => ([balanceOf, weekOf].some((part) => part(outlookOf(row))?.[id] < 0) ? 'danger' : null),

    // With both limits, the week's figure goes below the total.
    detail(row) {
      const week = weekOf(outlookOf(row));

      return week && t('desk:units.week', { figure: row.outlook().total ? number(week[id]) : '' }).trim();
    },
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
      text: (row) => statusText(row, outlookOf(row)),
      searchBy: (row) => statusText(row, lastOutlookOf(row)),
      color: (row) => statusOf(outlookOf(row))?.tone ?? 'muted',
      // Those that run out, then the others as they end, and last the ended ones.
      sortBy: ({ authorization: { lastDay }, lastOutlook: outlook }) =>
        lastDay < today ? null : `${outlook?.runsOut ? 1 : 2} ${outlook?.runsOut?.day ?? lastDay}`,
    },
  ];
}

const filtersOf = (t, today) =>
  Object.entries({
    short: ({ authorization, lastOutlook: outlook }) =>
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
