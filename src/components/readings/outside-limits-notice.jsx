import { useTranslation } from 'react-i18next';

import { Notice } from '#src/components/notice.jsx';
import { breachLines } from '#src/readings/reading-words.js';

/** Names the limits that a reading is outside, or shows nothing. */
export function OutsideLimitsNotice({ reading }) {
  const { t } = useTranslation();
  const lines = breachLines(t, reading);

  return lines.length > 0 ? (
    <Notice announce message={lines.join('\n')} title={t('readings:outside.title')} tone="danger" />
  ) : null;
}
