import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingList } from '#src/components/billing/finding-list.jsx';
import { SettledList } from '#src/components/billing/settled-list.jsx';
import { WithDailyAudit } from '#src/components/billing/with-daily-audit.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Segmented } from '#src/components/segmented.jsx';

const LISTS = { open: FindingList, settled: SettledList };

export function DailyAuditScreen() {
  const { t } = useTranslation();
  const [part, setPart] = useState('open');
  const List = LISTS[part];
  const options = Object.keys(LISTS).map((value) => ({ value, label: t(`billing:part.${value}`) }));

  return (
    <WithDailyAudit title={t('billing:dailyAudit')}>
      {({ view, reload, frame, notice }) => (
        <Screen {...frame} scroll={false}>
          <List
            header={
              <>
                {notice}
                <Segmented label={t('billing:show')} options={options} value={part} onChange={setPart} />
              </>
            }
            reload={reload}
            view={view}
          />
        </Screen>
      )}
    </WithDailyAudit>
  );
}
