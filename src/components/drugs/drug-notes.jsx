import { useTranslation } from 'react-i18next';

import { allergyReasonsOf, drugOf } from '#domain/drugs/order-drugs.js';
import { Notice } from '#src/components/notice.jsx';

import { AllergyReasons } from './allergy-reasons.jsx';
import { UnreadAllergies } from './unread-allergies.jsx';

/**
 * Notices on a dose form that ask no reason of the worker: why the drug was ordered despite an allergy, and what could
 * not be checked.
 */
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
