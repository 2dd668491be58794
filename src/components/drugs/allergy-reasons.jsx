import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { useFormat } from '#src/hooks/use-format.js';

/** Why a supervisor ordered a drug despite an allergy. `reasons` are items of an order's `allergyReasons`. */
export function AllergyReasons({ reasons }) {
  const { t } = useTranslation();
  const format = useFormat();

  return reasons.map(({ allergy, reason, authorName, at }) => (
    <Notice
      key={allergy}
      message={t('drugs:allergy.givenReason', { name: authorName, date: format.date(at), reason })}
      title={t('drugs:allergy.explained', { allergy })}
      tone="warning"
    />
  ));
}
