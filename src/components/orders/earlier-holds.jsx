import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Section } from '#src/components/layout/section.jsx';

import { HoldCard } from './hold-card.jsx';

const PAGE = 5;

/** Holds and absences that have ended or were voided, newest first. */
export function EarlierHolds({ holds, orders }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);

  return holds.length === 0 ? null : (
    <Section title={t('orders:hold.earlier')}>
      {holds.slice(0, shown).map((hold) => (
        <HoldCard key={hold.id} past hold={hold} orders={orders} />
      ))}
      {holds.length > shown ? (
        <Button compact title={t('orders:hold.showMore')} variant="clear" onPress={() => setShown(shown + PAGE)} />
      ) : null}
    </Section>
  );
}
