import { useTranslation } from 'react-i18next';

import { Chip } from '#src/components/chip.jsx';

const LOOKS = {
  pending: { icon: 'clock-outline' },
  due: { icon: 'bell-ring-outline', tone: 'warning' },
  overdue: { icon: 'alert-circle-outline', tone: 'danger' },
  given: { icon: 'check', tone: 'success' },
  refused: { icon: 'hand-back-left-outline', tone: 'warning' },
  omitted: { icon: 'minus-circle-outline' },
  held: { icon: 'pause-circle-outline', tone: 'primary' },
  byFamily: { icon: 'account-heart-outline' },
  byClient: { icon: 'account-outline' },
  cancelled: { icon: 'cancel' },
  voided: { icon: 'cancel' },
  unknown: { icon: 'cloud-off-outline' },
};

export function StatusChip({ status }) {
  const { t } = useTranslation();

  return <Chip label={t(`medications:status.${status}`)} {...LOOKS[status]} />;
}
