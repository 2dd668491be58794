import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isUrgentItem } from '#domain/review/review.js';
import { Stat } from '#src/components/stat.jsx';
import { routes } from '#src/navigation/routes.js';
import { useReviewEvents } from '#src/review/use-review-events.js';

/** For a supervisor's Home: how much is in Review. It covers the whole agency whatever the caregiver filter says. */
export function ReviewCount() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { records, loading, complete } = useReviewEvents();
  const urgent = records.filter(({ items }) => items.some(isUrgentItem)).length;
  const routineTone = records.length > 0 ? 'warning' : undefined;

  return (
    <Stat
      inline
      detail={urgent > 0 ? t('home:team.urgent', { count: urgent }) : undefined}
      label={t('home:team.review')}
      tone={urgent > 0 ? 'danger' : routineTone}
      value={complete && !loading ? String(records.length) : '—'}
      onPress={() => navigation.navigate(routes.review)}
    />
  );
}
