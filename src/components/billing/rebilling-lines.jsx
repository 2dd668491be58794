import { useTranslation } from 'react-i18next';

import { isClean } from '#domain/billing/exported-lines.js';
import { changeLabel, linesLabel, problemsLabel } from '#src/billing/billing-words.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

const MOST_SHOWN = 20;

/** The lines of a BillingView that have changed since they were exported, above `children`. */
export function RebillingLines({ view: { rebilling, totals }, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const others = totals.rebilling - MOST_SHOWN;

  const detailOf = (line) =>
    [
      joinWithDots([changeLabel(t, line), line.before && t('billing:file', { number: line.before.fileNo })]),
      !isClean(line) && t('billing:rebilling.waits', { problems: problemsLabel(t, line.heldBy) }),
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <Section detail={linesLabel(t, format, totals.rebilling)} title={t('billing:rebilling.title')}>
      <RowGroup>
        {rebilling.slice(0, MOST_SHOWN).map((line) => (
          <ListRow
            key={line.id}
            detail={detailOf(line)}
            title={joinWithDots([line.clientName, format.day(line.day)])}
          />
        ))}
      </RowGroup>
      {others > 0 ? <Text variant="detail">{t('billing:more', { number: format.number(others) })}</Text> : null}
      {children}
    </Section>
  );
}
