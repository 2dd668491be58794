import max from 'lodash/max.js';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { startOfWeek } from '#domain/calendar/days.js';
import { OPEN_SHIFTS } from '#domain/shifts/week.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { HeaderFirst } from '#src/components/layout/header-first.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { PlannedShiftCard } from '#src/components/shifts/planned-shift-card.jsx';
import { WeekBar } from '#src/components/shifts/week-bar.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { SHIFTS_ICON, useShiftWords } from '#src/shifts/use-shift-words.js';
import { useWarningWords } from '#src/shifts/use-warning-words.js';
import { useWeek } from '#src/shifts/use-week.js';

/** The week by worker or by client. With `clientId` or `workerId` it is that person's week. */
export function ScheduleScreen(props) {
  const { t } = useTranslation();

  return (
    <HeaderFirst narrow={false} title={t('shifts:title')}>
      <Schedule {...props} />
    </HeaderFirst>
  );
}

function Schedule({ navigation, route }) {
  const { day, clientId, workerId } = route.params ?? {};
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const words = useShiftWords();
  const { label } = useWarningWords();
  const { weekStart } = useAccount().agency;
  const [from, setFrom] = useState(startOfWeek(day ?? today, weekStart));
  const [by, setBy] = useState(clientId ? 'client' : 'worker');
  const [search, setSearch] = useState('');
  // The week's bar answers a tap at once, and its shifts follow.
  const week = useWeek({ from: useDeferredValue(from), by, search, clientId, workerId });
  const person = (clientId && words.served({ clientId })) || (workerId && words.worker({ workerId }));
  const rows = week.groups.flatMap((group) => [group, ...group.shifts]);
  const lacksRecords = rows.length > 0 && !week.complete && !week.downloading;

  const header = (
    <>
      <AddBar
        title={t('shifts:add')}
        onPress={() => navigation.navigate(routes.shiftEditor, { day: max([from, today]), clientId, workerId })}
      />
      <WeekBar value={from} onChange={setFrom} />
      {week.hasShifts && !person ? (
        <>
          <Segmented
            label={t('shifts:by.label')}
            options={['worker', 'client'].map((value) => ({ value, label: t(`shifts:by.${value}`) }))}
            value={by}
            onChange={setBy}
          />
          <SearchBox value={search} onChange={setSearch} />
        </>
      ) : null}
      {/* The list would say this at its end, but it is each shift's warnings that are missing. */}
      {lacksRecords ? <NotDownloaded /> : null}
    </>
  );

  function renderRow({ item }) {
    if (item.shifts)
      return (
        <Section
          detail={format.duration(item.ms)}
          title={item.id === OPEN_SHIFTS ? t('shifts:openShifts') : item.name}
        />
      );

    const { warnings, lacksClockIn, unsent } = week.statusOf(item);

    return (
      <PlannedShiftCard
        isToday={item.day === today}
        name={by === 'worker' ? words.served(item) : item.workerId && words.worker(item)}
        shift={item}
        times={words.times(item)}
        unsent={unsent}
        warnings={[...(lacksClockIn ? [t('shifts:noClockIn')] : []), ...warnings.map(label)]}
        onPress={() => navigation.navigate(routes.shift, { shiftId: item.id })}
      />
    );
  }

  return (
    <Screen scroll={false} subtitle={person} title={t('shifts:title')}>
      <RecordList
        data={rows}
        empty={
          week.hasShifts
            ? { icon: 'magnify', title: t('common:noMatches') }
            : { icon: SHIFTS_ICON, title: t('shifts:empty.title'), message: t('shifts:empty.message') }
        }
        header={header}
        renderItem={renderRow}
        result={lacksRecords ? { ...week, complete: true } : week}
      />
    </Screen>
  );
}
