import sortBy from 'lodash/sortBy.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { indexRoster, searchRoster } from '#domain/clients/roster.js';
import { AddBar } from '#src/components/add-bar.jsx';
import { ClientCard } from '#src/components/clients/client-card.jsx';
import { FilterChips } from '#src/components/filter-chips.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { RecordList } from '#src/components/record-list.jsx';
import { SearchBox } from '#src/components/search-box.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useToday } from '#src/hooks/use-today.js';
import { routes } from '#src/navigation/routes.js';

const ALL = '*';
const ARCHIVED = '~';

const filtersOf = (client) => (client.archived ? [ARCHIVED] : [ALL, ...client.programIds]);

export function RosterScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { isSupervisor } = useAccount();
  const today = useToday();
  const clients = useRecords('clients');
  const programs = useRecordsById('programs');
  const [search, setSearch] = useState('');
  const chosen = params?.programId;
  const setChosen = (programId) => navigation.setParams({ programId });
  const index = useMemo(() => indexRoster(clients.records), [clients.records]);
  const filters = useMemo(() => {
    const inUse = new Set([ALL, ...clients.records.flatMap(filtersOf)]);

    return [
      { value: ALL, label: t('common:all') },
      ...sortBy([...programs.values()], 'name').map(({ id, name }) => ({ value: id, label: name })),
      ...(isSupervisor ? [{ value: ARCHIVED, label: t('roster:archive.done') }] : []),
    ].filter(({ value }) => inUse.has(value));
  }, [clients.records, programs, isSupervisor, t]);
  const filter = filters.some(({ value }) => value === chosen) ? chosen : ALL;
  const typed = useDeferredValue(search);
  const found = useMemo(() => searchRoster(index, typed), [index, typed]);
  const shown = useMemo(() => found.filter((client) => filtersOf(client).includes(filter)), [found, filter]);

  // An empty list names a client who matches the search but is hidden by the chosen filter, and offers to show her.
  function whyNoMatches() {
    const hidden = found.find(({ archived }) => !archived) ?? found[0];

    if (!hidden) return { message: t('roster:noMatches') };

    const [where, value] = hidden.archived ? ['archived', ARCHIVED] : ['all', ALL];
    const isOffered = filters.some((one) => one.value === value);

    return {
      message: t(`roster:hidden.${where}.message`, { name: fullName(hidden) }),
      action: isOffered && { title: t(`roster:hidden.${where}.show`), onPress: () => setChosen(value) },
    };
  }

  const empty = typed.trim()
    ? { icon: 'account-search-outline', title: t('common:noMatches'), ...whyNoMatches() }
    : {
        icon: 'account-heart-outline',
        title: t('roster:empty.title'),
        message: isSupervisor ? t('roster:empty.supervisor') : t('roster:empty.caregiver'),
        action: isSupervisor && {
          title: t('agency:steps.importRoster'),
          onPress: () => navigation.navigate(routes.importFile),
        },
      };

  return (
    <Screen
      headerContent={
        index.length > 0 ? <SearchBox label={t('roster:search')} value={search} onChange={setSearch} /> : null
      }
      scroll={false}
      title={t('roster:title')}
    >
      <RecordList
        data={shown}
        empty={empty}
        header={
          <>
            {isSupervisor ? (
              <AddBar title={t('roster:client.add')} onPress={() => navigation.navigate(routes.clientEditor)} />
            ) : null}
            {filters.length > 1 ? (
              <FilterChips label={t('fields:entity.programs')} options={filters} value={filter} onChange={setChosen} />
            ) : null}
          </>
        }
        initialNumToRender={7}
        isOpen={(client, { clientId, id }) => client.id === (clientId ?? id)}
        renderItem={({ item }) => <ClientCard client={item} programs={programs} today={today} />}
        result={clients}
      />
    </Screen>
  );
}
