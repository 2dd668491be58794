import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { doseLabel, siteLabel, whenLabel } from '#src/medications/dose-words.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

import { DoseCard } from './dose-card.jsx';

/**
 * A recorded dose, which opens on a tap. With `asHeading` it tops a screen about that dose, so it has no link or
 * reason.
 */
export function EntryCard({ entry, today, day, asHeading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <DoseCard
      dose={entry.status === 'given' && joinWithDots([doseLabel(format, entry), siteLabel(t, entry)])}
      drug={drugLabel(entry.ordered ?? entry)}
      note={!asHeading && (entry.voidReason ?? entry.refusalReason ?? entry.prnReason)}
      record={entry}
      status={entry.voided ? 'voided' : entry.status}
      when={whenLabel(format, entry.givenAt, today, day)}
      onPress={asHeading ? undefined : () => navigation.push(routes.dose, entryParams(entry))}
    />
  );
}
