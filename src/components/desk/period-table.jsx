import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { linesOf, MILES, paidHours, RATES, statementTotal, sumFigures } from '#domain/payroll/statements.js';
import { PeriodStatus } from '#src/components/payroll/period-status.jsx';
import { StatementCard } from '#src/components/payroll/statement-card.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { figuresLine, hoursLabel, unresolvedTitle } from '#src/payroll/payroll-words.js';
import { useOpenUnresolved } from '#src/payroll/use-open-unresolved.js';
import { usePeriodPart } from '#src/payroll/use-period-part.js';

import { DeskPage } from './desk-page.jsx';
import { Table } from './table.jsx';

// Any other column shows only if it has a figure.
const ALWAYS_SHOWN = ['name', 'paid', 'regular', 'overtime'];

/** The desk's PeriodList. */
export function PeriodTable({ view, notice, reopen }) {
  const { part, choice } = usePeriodPart(view);
  const parts = choice ? (
    <View style={styles.parts}>
      <Segmented {...choice} />
    </View>
  ) : null;

  return (
    <DeskPage>
      {notice}
      <PeriodStatus reopen={reopen} view={view} />
      {part === 'unresolved' ? (
        <Unresolved items={view.unresolved} tools={parts} />
      ) : (
        <Workers tools={parts} workers={view.workers} />
      )}
    </DeskPage>
  );
}

function Unresolved({ items, tools }) {
  const { t } = useTranslation();
  const format = useFormat();
  const users = useRecordsById('users');
  const open = useOpenUnresolved();
  const columns = useMemo(
    () => [
      { id: 'what', title: t('desk:pay.unresolved'), width: 320, text: (item) => unresolvedTitle(t, item) },
      {
        id: 'worker',
        title: t('fields:name.workerName'),
        width: 170,
        text: ({ userId }) => users.get(userId)?.displayName,
      },
      { id: 'client', title: t('fields:entity.clients'), width: 170, text: ({ clientName }) => clientName },
      {
        id: 'day',
        title: t('shifts:form.day'),
        width: 120,
        text: ({ day }) => format.day(day),
        sortBy: ({ day }) => day,
      },
    ],
    [t, format, users],
  );

  return <Table columns={columns} label={t('desk:pay.unresolved')} rows={items} tools={tools} onOpen={open} />;
}

function workerColumns(t, format) {
  const figure = (id, title, amountOf, more) => ({
    ...{ id, title, width: 100, numeric: true, sortBy: amountOf },
    text: (row) => (amountOf(row) === 0 ? null : hoursLabel(format, amountOf(row))),
    ...more,
  });
  const milesOf = ({ total }) => MILES.reduce((sum, kind) => sum + total[kind], 0);

  return [
    {
      ...{ id: 'name', title: t('fields:name.workerName'), width: 170 },
      text: ({ name }) => name,
      detail: ({ employeeNo, active }) =>
        joinWithDots([employeeNo && t('payroll:number', { number: employeeNo }), !active && t('payroll:deactivated')]),
    },
    figure('paid', t('pay:paidTime'), ({ total }) => paidHours(total)),
    ...RATES.map((rate) =>
      figure(rate, t(`payroll:figure.${rate}`), ({ total }) => total[rate], { extra: rate === 'double' }),
    ),
    figure('travel', t('desk:pay.travel'), ({ total }) => total.travel, { extra: true }),
    figure('miles', t('desk:pay.miles'), milesOf, {
      extra: true,
      text: (row) => (milesOf(row) === 0 ? null : format.number(milesOf(row))),
    }),
    figure('adjusted', t('desk:pay.adjustments'), ({ adjusted }) => adjusted, {
      width: 110,
      text: ({ adjustments, adjusted }) => (adjustments.length > 0 ? hoursLabel(format, adjusted, true) : null),
      color: () => 'warning',
    }),
  ];
}

const workerFilters = (t) => [
  { value: 'overtime', label: t('payroll:figure.overtime'), keeps: ({ total }) => total.overtime + total.double > 0 },
  { value: 'adjusted', label: t('desk:pay.adjusted'), keeps: ({ adjustments }) => adjustments.length > 0 },
];

function Workers({ workers, tools }) {
  const { t } = useTranslation();
  const format = useFormat();
  const filters = useMemo(() => workerFilters(t), [t]);
  const rows = useMemo(
    () =>
      workers.map((one) => ({ ...one, total: statementTotal(one), adjusted: paidHours(sumFigures(one.adjustments)) })),
    [workers],
  );
  const columns = useMemo(
    () => workerColumns(t, format).filter(({ id, text }) => ALWAYS_SHOWN.includes(id) || rows.some(text)),
    [t, format, rows],
  );
  const total = useMemo(() => sumFigures(workers.flatMap(linesOf)), [workers]);
  const totals = joinWithDots([
    t('desk:pay.total', { hours: hoursLabel(format, paidHours(total)) }),
    figuresLine(t, format, total, { only: RATES }),
  ]);

  return (
    <Table
      columns={columns}
      empty={{ icon: 'clock-outline', title: t('payroll:empty'), message: t('payroll:emptyDetail') }}
      filters={filters}
      firstSort={{ id: 'name' }}
      footer={
        workers.length > 0 ? (
          <Text tabular style={styles.totals} variant="label">
            {totals}
          </Text>
        ) : null
      }
      label={t('payroll:period')}
      panel={{
        title: t('desk:pay.weeks'),
        render: (worker) => <StatementCard unfolded statement={worker} title={worker.name} userId={worker.id} />,
      }}
      rows={rows}
      tools={tools}
    />
  );
}

const styles = StyleSheet.create({ parts: { minWidth: 300 }, totals: { marginLeft: 'auto' } });
