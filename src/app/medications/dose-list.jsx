import partition from 'lodash/partition.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '#src/components/layout/screen.jsx';
import { DoseRows } from '#src/components/medications/dose-rows.jsx';
import { MissingDoses } from '#src/components/medications/missing-doses.jsx';
import { TotalsAge } from '#src/components/totals/totals-age.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { clientRows, sectionRows } from '#src/medications/round-rows.js';
import { useDoseList } from '#src/medications/use-dose-figures.js';
import { useRound } from '#src/medications/use-round.js';

export function DoseListScreen({ route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useRound();
  const { doses, clientsById, missingIds, ...result } = useDoseList(params.status, params.userId);
  const rows = useMemo(() => {
    const [slots, asNeeded] = partition(doses, 'scheduledAt');

    return [...clientRows('slot', slots, clientsById), ...sectionRows('asNeeded', 'entry', asNeeded, clientsById)];
  }, [doses, clientsById]);

  return (
    <Screen scroll={false} subtitle={format.longDay(today)} title={t(`medications:list.${params.status}.title`)}>
      <DoseRows
        empty={{
          icon: 'pill',
          title: t(`medications:list.${params.status}.empty`),
          message: t('medications:listHint'),
        }}
        header={
          <>
            <TotalsAge />
            <MissingDoses clientIds={missingIds} />
          </>
        }
        result={result}
        rows={rows}
      />
    </Screen>
  );
}
