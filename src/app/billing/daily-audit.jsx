import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FindingList } from '#src/components/billing/finding-list.jsx';
import { SettledList } from '#src/components/billing/settled-list.jsx';
import { WithDailyAudit } from '#src/components/billing/with-daily-audit.jsx';
import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Segmented } from '#src/components/segmented.jsx';
import { routes } from '#src/navigation/routes.js';

const SHORT = { maxWidth: 280 };

/** The desk passes `Findings` of its own, which takes FindingList's props. */
export function DailyAuditScreen({ Findings = FindingList, fullWidth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [part, setPart] = useState('open');
  const lists = { open: Findings, settled: SettledList };
  const List = lists[part];
  const options = Object.keys(lists).map((value) => ({ value, label: t(`billing:part.${value}`) }));

  return (
    <WithDailyAudit title={t('billing:dailyAudit')}>
      {({ view, reload, frame, notice }) => (
        <Screen {...frame} fullWidth={fullWidth} scroll={false}>
          <List
            header={
              <>
                {notice}
                <Row between>
                  <Column grow style={fullWidth ? SHORT : null}>
                    <Segmented label={t('billing:show')} options={options} value={part} onChange={setPart} />
                  </Column>
                  {/* The desk's menu has no room for Billing, which is the step after this one. */}
                  {fullWidth ? (
                    <Button
                      compact
                      icon="receipt-text-outline"
                      title={t('billing:title')}
                      variant="outline"
                      onPress={() => navigation.navigate(routes.billing)}
                    />
                  ) : null}
                </Row>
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
