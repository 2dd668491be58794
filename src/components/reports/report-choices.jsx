import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths, monthOf, monthRange } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { reports } from '#domain/reports/reports.js';
import { foldName } from '#domain/typing/fold-text.js';
import { DateRange } from '#src/components/date-range.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Select } from '#src/components/select.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useToday } from '#src/hooks/use-today.js';
import { periodLabel, REPORT_PERIODS } from '#src/reports/report-periods.js';

const EVERYONE = 'everyone';
const MONTHS_OFFERED = 120;

export function ReportChoices({ request, clientError, datesUnfinished, showErrors, onChange, onDatesUnfinished }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { client, monthly, maxDays } = reports[request.report];

  return (
    <>
      {client === 'never' ? null : (
        <ClientChoice
          error={clientError}
          optional={client === 'optional'}
          value={request.clientId}
          onChange={(clientId) => onChange({ clientId })}
        />
      )}
      {monthly ? (
        <MonthChoice value={monthOf(request.from)} onChange={(month) => onChange(monthRange(month))} />
      ) : (
        <FieldFrame label={t('common:range.label')}>
          <Column gap="md">
            <Text tabular variant="heading">
              {datesUnfinished ? '—' : periodLabel(format, request)}
            </Text>
            <DateRange
              maxDays={maxDays}
              presets={REPORT_PERIODS[request.report]}
              showErrors={showErrors}
              value={request}
              onChange={onChange}
              onUnfinished={onDatesUnfinished}
            />
          </Column>
        </FieldFrame>
      )}
    </>
  );
}

function ClientChoice({ value, optional, error, onChange }) {
  const { t } = useTranslation();
  const clients = useRecordsById('clients');
  const label = t('fields:entity.clients');
  const options = useMemo(
    () => [
      ...(optional ? [{ value: EVERYONE, label: t('reports:allClients') }] : []),
      ...sortBy([...clients.values()], 'archived', (client) => foldName(fullName(client))).map((client) => ({
        value: client.id,
        label: fullName(client),
        detail: client.archived ? `${client.recordNo} · ${t('fields:name.archived')}` : client.recordNo,
      })),
    ],
    [clients, optional, t],
  );

  return (
    <FieldFrame error={error} label={label}>
      <Select
        invalid={Boolean(error)}
        label={label}
        options={options}
        value={value ?? EVERYONE}
        onChange={(chosen) => onChange(chosen === EVERYONE ? null : chosen)}
      />
    </FieldFrame>
  );
}

function MonthChoice({ value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const current = monthOf(useToday());
  const options = useMemo(
    () =>
      times(MONTHS_OFFERED, (back) => addMonths(current, -back)).map((month) => ({
        value: month,
        label: format.month(`${month}-01`),
      })),
    [current, format],
  );

  return (
    <FieldFrame label={t('reports:month')}>
      <Select label={t('reports:month')} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
