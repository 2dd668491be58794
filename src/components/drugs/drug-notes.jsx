import { useTranslation } from 'react-i18next';

import { allergyReasonsOf, drugOf } from '#domain/drugs/order-drugs.js';
import { Notice } from '#src/components/notice.jsx';

import { AllergyReasons } from './allergy-reasons.jsx';
import { UnreadAllergies } from './unread-allergies.jsx';

/** What whoever gives a dose should know of its drug that needs no reason from her. */
export function DrugNotes({ order, version }) {
  const { t } = useTranslation();
  const drug = drugOf(order, version);

  return (
    <>
      <AllergyReasons reasons={allergyReasonsOf(order, version)} />
      {drug?.known ? (
        <UnreadAllergies allergies={order.allergiesUnread} />
      ) : (
        <Notice icon="help-circle-outline" message={t('drugs:notChecked.atDose')} tone="neutral" />
      )}
    </>
  );
}
