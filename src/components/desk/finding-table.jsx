import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PROBLEMS } from '#domain/billing/schemas.js';
import { problemsLabel, unitsLabel } from '#src/billing/billing-words.js';
import { useFindingActions } from '#src/billing/use-finding-actions.js';
import { FindingCard } from '#src/components/billing/finding-card.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

import { DeskPage } from './desk-page.jsx';
import { Table } from './table.jsx';

const columnsOf = (t, format) => [
  { id: 'client', title: t('fields:entity.clients'), width: 150, text: ({ clientName }) => clientName },
  {
    ...{ id: 'day', title: t('shifts:form.day'), width: 120 },
    text: ({ day }) => format.day(day),
    detail: ({ exported }) => (exported ? t('billing:alreadyExported') : null),
    sortBy: ({ day }) => day,
  },
  { id: 'worker', title: t('fields:name.workerName'), width: 150, extra: true, text: ({ workerName }) => workerName },
  { id: 'code', title: t('fields:name.serviceCode'), width: 110, extra: true, text: ({ serviceCode }) => serviceCode },
  { id: 'problems', title: t('desk:audit.problems'), width: 230, text: ({ problems }) => problemsLabel(t, problems) },
  {
    ...{ id: 'units', title: t('desk:audit.units'), width: 90, numeric: true },
    text: ({ units }) => (units === null ? null : format.number(units)),
    sortBy: ({ units }) => units,
  },
];

/** The desk's FindingList. */
export function FindingTable({ view: { findings, totals }, reload, header }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useFindingActions(reload);
  const columns = useMemo(() => columnsOf(t, format), [t, format]);
  const filters = useMemo(
    () =>
      PROBLEMS.map((value) => ({
        value,
        label: t(`billing:problem.${value}`),
        keeps: ({ problems }) => problems.includes(value),
      })),
    [t],
  );
  const summary = joinWithDots([
    t('billing:atStake', { units: unitsLabel(t, format, totals.units) }),
    totals.findings > findings.length && t('billing:onlyOldest', { number: format.number(findings.length) }),
  ]);

  return (
    <DeskPage>
      {header}
      <Table
        columns={columns}
        empty={{ icon: 'check-all', title: t('billing:clean.title'), message: t('billing:clean.message') }}
        filters={filters}
        firstSort={{ id: 'day' }}
        footer={
          findings.length > 0 ? (
            <Text color="warning" variant="label">
              {summary}
            </Text>
          ) : null
        }
        label={t('billing:dailyAudit')}
        panel={{ title: t('desk:audit.fix'), render: (finding) => <FindingCard actions={actions} finding={finding} /> }}
        rows={findings}
      />
    </DeskPage>
  );
}
