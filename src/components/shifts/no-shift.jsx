import { useTranslation } from 'react-i18next';

import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useCancellationWords } from '#src/shifts/use-cancellation-words.js';

/** Says why there is no shift to show or to change. `result` is what `useShift` gave. */
export function NoShift({ result: { shift, loading, complete, downloading } }) {
  const { t } = useTranslation();
  const cancellation = useCancellationWords();

  if (loading) return <Loading />;
  if (shift) return <Notice message={shift.cancelled ? cancellation(shift) : t('shifts:hasEnded')} tone="neutral" />;

  return complete ? <Notice message={t('shifts:none')} tone="neutral" /> : <NotDownloaded downloading={downloading} />;
}
