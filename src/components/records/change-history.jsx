import { useTranslation } from 'react-i18next';

import { Section } from '#src/components/layout/section.jsx';

import { ChangeCard } from './change-card.jsx';

export function ChangeHistory({ record: { history } }) {
  const { t } = useTranslation();

  if (!history?.length) return null;

  return (
    <Section title={t('review:history.title')}>
      {history.map((change, index) => <ChangeCard key={index} change={change} />).reverse()}
    </Section>
  );
}
