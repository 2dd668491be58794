import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { GROUP_ICON } from '#src/groups/group-words.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';

/** For a form that changes a visit's times: in a group visit, says that its reason prints for every resident. */
export function SharedReasonNotice({ visit }) {
  const { t } = useTranslation();

  return useClientVisits(visit).all.length > 1 ? (
    <Notice icon={GROUP_ICON} message={t('groups:sharedReason')} tone="neutral" />
  ) : null;
}
