import { useTranslation } from 'react-i18next';

import { housematesAt } from '#domain/groups/housemates.js';
import { Notice } from '#src/components/notice.jsx';
import { GROUP_ICON } from '#src/groups/group-words.js';

/** For requesting a visit that was never clocked: in a shared house, says how the other residents get their part of it. */
export function HousematesLaterNotice({ choice, roster }) {
  const { t } = useTranslation();

  return housematesAt(choice, roster).length > 0 ? (
    <Notice icon={GROUP_ICON} message={t('groups:tickAfterApproval')} tone="neutral" />
  ) : null;
}
