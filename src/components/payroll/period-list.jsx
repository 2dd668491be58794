import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldName } from '#domain/typing/fold-text.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { unresolvedTitle } from '#src/payroll/payroll-words.js';
import { useOpenUnresolved } from '#src/payroll/use-open-unresolved.js';
import { usePeriodPart } from '#src/payroll/use-period-part.js';

import { PeriodStatus } from './period-status.jsx';
import { PeriodTotals } from './period-totals.jsx';
import { StatementCard } from './statement-card.jsx';

const SEARCH_FROM = 10;

/** A PeriodView's totals, above either what is unresolved or its workers. `notice` goes first. */
export function PeriodList({ view, notice, reopen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const users = useRecordsById('users');
  const open = useOpenUnresolved();
  const { part, choice } = usePeriodPart(view);
  const [typed, setTyped] = useState('');
  const { workers } = view;
  const searches = view[part].length >= SEARCH_FROM;
  const nameOf = ({ name, userId }) => name ?? users.get(userId)?.displayName ?? '';
  const data =
    searches && typed ? view[part].filter((one) => foldName(nameOf(one)).includes(foldName(typed))) : view[part];

  const renderUnresolved = ({ item }) => (
    <RowGroup>
      <ListRow
        detail={joinWithDots([nameOf(item), item.clientName, format.day(item.day)])}
        title={unresolvedTitle(t, item)}
        onPress={() => open(item)}
      />
    </RowGroup>
  );

  const renderWorker = ({ item }) => (
    <StatementCard
      chips={[
        item.employeeNo && { label: t('payroll:number', { number: item.employeeNo }) },
        !item.active && { label: t('payroll:deactivated') },
      ]}
      statement={item}
      title={item.name}
      userId={item.id}
    />
  );

  return (
    <RecordList
      data={data}
      empty={
        view[part].length > 0
          ? { icon: 'magnify', title: t('payroll:noMatch') }
          : { icon: 'clock-outline', title: t('payroll:empty'), message: t('payroll:emptyDetail') }
      }
      header={
        <>
          {notice}
          <PeriodStatus reopen={reopen} view={view} />
          {workers.length > 0 ? <PeriodTotals workers={workers} /> : null}
          {choice ? <Segmented {...choice} /> : null}
          {searches ? <SearchBox label={t('payroll:search')} value={typed} onChange={setTyped} /> : null}
        </>
      }
      renderItem={part === 'workers' ? renderWorker : renderUnresolved}
    />
  );
}
