import max from 'lodash/max.js';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { startOfWeek } from '#domain/calendar/days.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { DeskPage } from '#src/components/desk/desk-page.jsx';
import { WeekGrid } from '#src/components/desk/week-grid.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { HeaderFirst } from '#src/components/layout/header-first.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { WeekBar } from '#src/components/shifts/week-bar.jsx';
import { useWeekRows } from '#src/desk/use-week-rows.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';
import { SHIFTS_ICON, useShiftWords } from '#src/shifts/use-shift-words.js';

const WAYS = ['worker', 'client'];

/** The desk's Schedule. It takes the params of the phone's, and keeps the week and `by` in its address. */
export function WeekScreen(props) {
  const { t } = useTranslation();

  return (
    <HeaderFirst narrow={false} title={t('shifts:title')}>
      <Week {...props} />
    </HeaderFirst>
  );
}

function Week({ navigation, route }) {
  const { day, clientId, workerId, by: asked } = route.params ?? {};
  const { t } = useTranslation();
  const today = useToday();
  const words = useShiftWords();
  const from = startOfWeek(day ?? today, useAccount().agency.weekStart);
  const by = WAYS.find((way) => way === asked) ?? (clientId ? 'client' : 'worker');
  const [search, setSearch] = useState('');
  const week = useWeekRows({ from, by, search: useDeferredValue(search), clientId, workerId });
  const person = (clientId && words.served({ clientId })) || (workerId && words.worker({ workerId }));
  const open = useCallback(({ id }) => navigation.navigate(routes.shift, { shiftId: id }), [navigation]);
  const add = useCallback(
    (row, on) =>
      navigation.navigate(routes.shiftEditor, {
        day: on,
        clientId: row.clientId ?? clientId,
        workerId: row.workerId ?? workerId,
      }),
    [navigation, clientId, workerId],
  );

  function body() {
    if (week.loading) return <Loading />;
    if (week.rows.length > 0) return <WeekGrid by={by} week={week} onAdd={add} onOpen={open} />;
    if (search) return <EmptyState icon="magnify" title={t('common:noMatches')} />;

    return week.complete ? <EmptyState icon={SHIFTS_ICON} title={t('shifts:empty.title')} /> : null;
  }

  return (
    <Screen fullWidth scroll={false} subtitle={person} title={t('shifts:title')}>
      <DeskPage>
        <Row wrap gap="md">
          <View style={styles.week}>
            <WeekBar value={from} onChange={(first) => navigation.setParams({ day: first })} />
          </View>
          <View style={styles.ways}>
            <Segmented
              label={t('shifts:by.label')}
              options={WAYS.map((value) => ({ value, label: t(`shifts:by.${value}`) }))}
              value={by}
              onChange={(value) => navigation.setParams({ by: value })}
            />
          </View>
          <View style={styles.search}>
            <SearchBox value={search} onChange={setSearch} />
          </View>
          <View>
            <AddBar title={t('shifts:add')} onPress={() => add({}, max([from, today]))} />
          </View>
        </Row>
        {week.loading || week.complete ? null : <NotDownloaded downloading={week.downloading} />}
        {week.complete && !week.loading && !week.hasShifts && week.rows.length > 0 ? (
          <Notice icon={SHIFTS_ICON} message={t('shifts:empty.message')} title={t('shifts:empty.title')} />
        ) : null}
        {body()}
      </DeskPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { width: 330 },
  ways: { marginLeft: 'auto', minWidth: 220 },
  search: { width: 200 },
});
