import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { SUPPLY_ICONS, witnessLabel } from '#src/supplies/supply-words.js';
import { useSupply } from '#src/supplies/use-supplies.js';

/** Whether a second worker's record bears out this waste, or this witness's record. */
export function WitnessNotice({ entry }) {
  const { t } = useTranslation();
  const { supply } = useSupply(entry);

  return supply ? (
    <Notice icon={SUPPLY_ICONS.witnessed} message={witnessLabel(t, entry, supply.entries)} tone="neutral" />
  ) : null;
}
