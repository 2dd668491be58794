import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { overrulesWorker } from '#domain/standing/standing.js';
import { Section } from '#src/components/layout/section.jsx';
import { routes } from '#src/navigation/routes.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

import { DecisionCard } from './decision-card.jsx';

const MOST_ON_HOME = 2;

/**
 * Home's list of the decisions that the user has not marked as seen. Those that overruled her work come first, and
 * `duringVisit` the others wait.
 */
export function UnseenDecisions({ duringVisit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unseen } = useOwnWork();
  const shown = duringVisit ? unseen.filter(overrulesWorker) : unseen;
  const seeAll = {
    title: t('standing:seeAll', { total: unseen.length }),
    onPress: () => navigation.navigate(routes.decisions),
  };

  if (shown.length === 0) return null;

  return (
    <Section action={unseen.length > MOST_ON_HOME ? seeAll : undefined} title={t('standing:title')}>
      {sortBy(shown, (decision) => !overrulesWorker(decision))
        .slice(0, MOST_ON_HOME)
        .map((decision) => (
          <DecisionCard key={decision.id} unseen decision={decision} />
        ))}
    </Section>
  );
}
