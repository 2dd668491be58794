import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { drugLabel } from '#domain/drugs/drug-label.js';
import { removalStatus } from '#domain/medications/patches.js';
import { useFormat } from '#src/hooks/use-format.js';
import { siteLabel, whenLabel } from '#src/medications/dose-words.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

import { DoseCard } from './dose-card.jsx';

/** One of `patchesOn`, which opens the form for its removal. */
export function PatchCard({ patch, now, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <DoseCard
      dose={siteLabel(t, patch)}
      drug={t('dosing:patch.remove', { drug: drugLabel(patch.ordered ?? patch) })}
      note={t('dosing:patch.putOn', { when: whenLabel(format, patch.givenAt, today), name: patch.authorName })}
      status={removalStatus(patch, now)}
      when={whenLabel(format, patch.removeAt, today)}
      onPress={() => navigation.navigate(routes.patchRemoval, entryParams(patch))}
    />
  );
}
