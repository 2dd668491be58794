import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isChangeable } from '#domain/shifts/shift-changes.js';
import { hasWords } from '#domain/typing/fold-text.js';
import { HeaderFirst } from '#src/components/layout/header-first.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { CandidateCard } from '#src/components/shifts/candidate-card.jsx';
import { NoShift } from '#src/components/shifts/no-shift.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useCandidates } from '#src/shifts/use-schedule.js';
import { useShiftActions } from '#src/shifts/use-shift-actions.js';
import { useShiftWords } from '#src/shifts/use-shift-words.js';
import { useShift } from '#src/shifts/use-shifts.js';

/** Gives one shift to another worker, showing who is free, who knows the client and their hours. */
export function ShiftCoverScreen(props) {
  const { t } = useTranslation();

  return (
    <HeaderFirst narrow={false} title={t('shifts:cover.title')}>
      <ShiftCover {...props} />
    </HeaderFirst>
  );
}

function ShiftCover({ route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const found = useShift(params.shiftId);
  const now = useNow();
  const shift = found.shift && isChangeable(found.shift, now) ? found.shift : null;
  const { candidates, ...state } = useCandidates(shift);
  const { assign } = useShiftActions(found);
  const [search, setSearch] = useState('');
  const title = t('shifts:cover.title');

  if (!shift) {
    return (
      <Screen title={title}>
        <NoShift result={found} />
      </Screen>
    );
  }

  const isListed = ({ worker }) => worker.id !== shift.workerId && hasWords(worker.displayName, search);

  return (
    <Screen scroll={false} subtitle={words.served(shift)} title={title}>
      <RecordList
        data={state.loading ? [] : candidates.filter(isListed)}
        empty={{ icon: 'magnify', title: t('common:noMatches') }}
        header={
          <>
            <Text variant="strong">
              {joinWithDots([format.day(shift.day), words.times(shift), words.worker(shift)])}
            </Text>
            {state.complete ? null : <NotDownloaded downloading={state.downloading} />}
            <SearchBox value={search} onChange={setSearch} />
          </>
        }
        renderItem={({ item }) => <CandidateCard candidate={item} onChoose={() => assign.run(item)} />}
        result={{ loading: state.loading }}
      />
    </Screen>
  );
}
