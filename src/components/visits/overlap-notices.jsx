import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { overlapsOf } from '#domain/visits/requested-time.js';
import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { routes } from '#src/navigation/routes.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** Warns of each visit or waiting time request that overlaps `visit`. `around` is from `useTimeAround`. */
export function OverlapNotices({ visit, around, opens = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useVisitWords();
  const open = ({ id, day }) => ({
    title: t('history:overlap.open'),
    onPress: () => navigation.navigate(routes.visit, { id, day }),
  });

  return overlapsOf(visit, around).map(({ other, ms, isRequest }) => {
    const kind = isRequest ? 'request' : 'visit';
    const lines = [
      `${other.clientName}, ${words.span(other, visit.day)}`,
      ms > 0 && t(`history:overlap.shared.${kind}`, { duration: format.duration(ms) }),
    ];

    return (
      <Notice
        key={`${kind}/${other.id}`}
        action={opens && !isRequest ? open(other) : undefined}
        message={lines.filter(Boolean).join('\n')}
        title={t(`history:overlap.title.${kind}`)}
        tone="warning"
      />
    );
  });
}
