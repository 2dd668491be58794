import { useTranslation } from 'react-i18next';

import { Screen } from '#src/components/layout/screen.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { TravelQuestion } from '#src/components/pay/travel-question.jsx';
import { StatementCard } from '#src/components/payroll/statement-card.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { Text } from '#src/components/text.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { periodDates } from '#src/payroll/payroll-words.js';
import { useMyPay } from '#src/payroll/use-my-pay.js';

export function MyPayScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useAccount();
  const { open, closed, olderUnchecked, loading, downloading } = useMyPay();
  const unclosed = (open ?? []).map((statement) => ({ ...statement, id: statement.from }));

  const renderItem = ({ item }) => (
    <StatementCard
      chips={[
        item.periodId
          ? { label: t('payroll:state.closed'), tone: 'success' }
          : { label: t('payroll:mine.soFar'), tone: 'primary' },
      ]}
      statement={item}
      title={periodDates(format, item)}
      unfolded={!item.periodId}
      userId={user.id}
    />
  );

  return (
    <Screen scroll={false} title={t('payroll:mine.title')}>
      <RecordList
        data={[...unclosed, ...closed]}
        empty={
          open ? { icon: 'cash-clock', title: t('payroll:mine.empty'), message: t('payroll:mine.emptyDetail') } : null
        }
        footer={<Text variant="detail">{t('payroll:mine.about')}</Text>}
        header={
          <>
            {open?.length > 0 ? <TravelQuestion period={{ from: open.at(-1).from, to: open[0].to }} /> : null}
            {open || loading ? null : <NotDownloaded downloading={downloading} />}
            {open && olderUnchecked ? <Text variant="detail">{t('payroll:mine.olderUnchecked')}</Text> : null}
          </>
        }
        renderItem={renderItem}
        result={{ loading }}
      />
    </Screen>
  );
}
