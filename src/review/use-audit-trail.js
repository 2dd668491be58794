import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, instantOf } from '#domain/calendar/days.js';
import { periods } from '#domain/calendar/periods.js';
import { fullName } from '#domain/clients/clients.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { useServerPages } from '#src/hooks/use-server-pages.js';
import { useToday } from '#src/hooks/use-today.js';

import { AUDIT_PAGE_SIZE, readAuditPage } from './review-thunks.js';

const ANY = 'any';

// The props of a Select among some records, and the `id` that is chosen in it.
function useChoice(entity, { label, anyLabel, labelOf }) {
  const byId = useRecordsById(entity);
  const [value, onChange] = useState(ANY);
  const listed = [...byId.values()].map((record) => ({ value: record.id, label: labelOf(record) }));
  const options = [{ value: ANY, label: anyLabel }, ...sortBy(listed, 'label')];

  return { id: value === ANY ? null : value, select: { label, options, value, onChange } };
}

/** The `trail` as `useServerPages` gives it, with the props of its filters: a DateRange for `days`, and two Selects. */
export function useAuditTrail({ pageSize = AUDIT_PAGE_SIZE, pages } = {}) {
  const { t } = useTranslation();
  const { timezone } = useAccount().agency;
  const [range, setRange] = useState(periods.last7(useToday()));
  const person = useChoice('users', {
    label: t('review:audit.person'),
    anyLabel: t('review:audit.anyone'),
    labelOf: (user) => user.displayName,
  });
  const client = useChoice('clients', {
    label: t('fields:entity.clients'),
    anyLabel: t('review:audit.anyClient'),
    labelOf: fullName,
  });
  const filter = useMemo(
    () => ({
      userId: person.id,
      clientId: client.id,
      start: instantOf(range.from, '00:00', timezone),
      end: instantOf(addDays(range.to, 1), '00:00', timezone) - 1,
      pageSize,
    }),
    [person.id, client.id, range, timezone, pageSize],
  );

  return {
    trail: useServerPages(readAuditPage, filter, pageSize, { pages }),
    days: { presets: ['today', 'last7', 'last30'], value: range, onChange: setRange },
    person: person.select,
    client: client.select,
  };
}
