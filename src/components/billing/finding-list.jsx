import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldName } from '#domain/typing/fold-text.js';
import { problemsLabel, unitsLabel } from '#src/billing/billing-words.js';
import { useFindingActions } from '#src/billing/use-finding-actions.js';
import { Notice } from '#src/components/notice.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { useFormat } from '#src/hooks/use-format.js';

import { FindingCard } from './finding-card.jsx';

const SEARCH_FROM = 10;

/** The visits that could not be billed or defended, oldest first, below `header` and their totals. */
export function FindingList({ view: { findings, totals }, reload, header }) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useFindingActions(reload);
  const [typed, setTyped] = useState('');
  const searches = findings.length >= SEARCH_FROM;
  const wanted = searches ? foldName(typed) : '';
  const matches = ({ clientName, workerName, problems }) =>
    [clientName, workerName, problemsLabel(t, problems)].some((text) => foldName(text).includes(wanted));

  return (
    <RecordList
      data={wanted ? findings.filter(matches) : findings}
      empty={
        findings.length > 0
          ? { icon: 'magnify', title: t('billing:noMatch') }
          : { icon: 'check-all', title: t('billing:clean.title'), message: t('billing:clean.message') }
      }
      footer={
        totals.findings > findings.length ? (
          <Notice message={t('billing:onlyOldest', { number: format.number(findings.length) })} tone="neutral" />
        ) : null
      }
      header={
        <>
          {header}
          {findings.length > 0 ? (
            <Notice
              message={t('billing:atStake', { units: unitsLabel(t, format, totals.units) })}
              title={t('billing:findings', { count: totals.findings, number: format.number(totals.findings) })}
              tone="warning"
            />
          ) : null}
          {searches ? <SearchBox label={t('billing:search')} value={typed} onChange={setTyped} /> : null}
        </>
      }
      renderItem={({ item }) => <FindingCard actions={actions} finding={item} />}
    />
  );
}
