import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '#src/hooks/use-format.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { entryParams } from '#src/medications/use-open-slot.js';
import { routes } from '#src/navigation/routes.js';

import { DoseCard } from './dose-card.jsx';

export function FollowUpCard({ entry, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <DoseCard
      dose={t('medications:followUp.prompt', { when: whenLabel(format, entry.givenAt, today) })}
      drug={entry.drugName}
      note={entry.prnReason}
      status="due"
      when={t('medications:followUp.title')}
      onPress={() => navigation.navigate(routes.followUp, entryParams(entry))}
    />
  );
}
