import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '#src/components/filter-chips.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { DoseRows } from '#src/components/medications/dose-rows.jsx';
import { MissingDoses } from '#src/components/medications/missing-doses.jsx';
import { RecordedTwice } from '#src/components/medications/recorded-twice.jsx';
import { ReminderNotice } from '#src/components/reminders/reminder-notice.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { TotalsAge } from '#src/components/totals/totals-age.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRound } from '#src/medications/use-round.js';
import { useRoundRows } from '#src/medications/use-round-rows.js';

const SEARCH_FROM_CLIENTS = 12;

export function RoundScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useRound();

  return (
    <Screen scroll={false} subtitle={format.longDay(today)} title={t('medications:title')}>
      <RoundList />
    </Screen>
  );
}

function RoundList() {
  const { t } = useTranslation();
  const round = useRound();
  const [view, setView] = useState('scheduled');
  const [typed, setTyped] = useState('');
  const { chosen, choices } = round;
  const search = useDeferredValue(chosen === 'everyone' ? typed : '');
  const { rows, asNeeded, clientCount, missingIds, ...result } = useRoundRows(view, search);
  const searchable = chosen === 'everyone' && (clientCount >= SEARCH_FROM_CLIENTS || typed !== '');

  return (
    <DoseRows
      asNeeded={asNeeded}
      empty={
        search
          ? { icon: 'magnify', title: t('common:noMatches') }
          : {
              icon: 'pill',
              title: t(`medications:round.empty.${view}`),
              message: t(`medications:round.emptyHint.${chosen}`),
            }
      }
      header={
        <>
          <RecordedTwice />
          <MissingDoses clientIds={missingIds} />
          {chosen === 'everyone' && view === 'scheduled' ? <TotalsAge /> : null}
          {round.hasReminders ? <ReminderNotice /> : null}
          <Segmented
            label={t('medications:round.views')}
            options={[
              { value: 'scheduled', label: t('medications:round.scheduled') },
              { value: 'asNeeded', label: t('medications:asNeeded.title') },
            ]}
            value={view}
            onChange={setView}
          />
          {choices.length > 1 ? (
            <FilterChips
              label={t('medications:round.scope')}
              options={choices.map((value) => ({
                value,
                icon: value === 'here' ? 'home-outline' : undefined,
                label: t(`medications:round.${value}`),
              }))}
              value={chosen}
              onChange={round.choose}
            />
          ) : null}
          {searchable ? <SearchBox label={t('medications:round.search')} value={typed} onChange={setTyped} /> : null}
        </>
      }
      // An empty list must not say that nothing is due while a client's doses are missing.
      result={rows.length === 0 && missingIds?.length > 0 ? { ...result, complete: false } : result}
      rows={rows}
    />
  );
}
