import { useTranslation } from 'react-i18next';

import { periods } from '#domain/calendar/periods.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

/** What was chosen when the agency was created. Sign-ins, stored days and past pay depend on it, so it is not edited. */
export function FixedSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, timezone, weekStart } = useAccount().agency;
  const { from, to } = periods.thisWeek(useToday(), weekStart);

  return (
    <Section title={t('agency:fixed.title')}>
      <RowGroup>
        <ValueRow label={t('agency:fixed.code')} value={code} />
        <ValueRow label={t('agency:fixed.timezone')} value={timezone.replace(/_/g, ' ')} />
        <ValueRow label={t('agency:fixed.week')} value={`${format.weekday(from)} – ${format.weekday(to)}`} />
      </RowGroup>
    </Section>
  );
}
