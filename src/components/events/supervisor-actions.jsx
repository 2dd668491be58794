import { useTranslation } from 'react-i18next';

import { decisionsFor } from '#domain/review/review.js';
import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useRecords } from '#src/hooks/use-records.js';
import { useReport } from '#src/reports/use-report.js';
import { useDecide } from '#src/review/use-decide.js';

/** Closes the report's item in Review, if it has one open. */
export function CloseEventButton({ event }) {
  const { t } = useTranslation();
  const deciding = useDecide();
  const alert = useRecords('alerts', { current: true }).records.find(
    ({ recordId, status }) => recordId === event.id && status === 'open',
  );

  return alert ? (
    <Button
      busy={deciding.busy}
      title={t('events:close.action')}
      onPress={() => deciding.run({ items: [{ ...alert, collection: 'alerts' }], choice: decisionsFor(alert)[0] })}
    />
  ) : null;
}

/** Makes the report's PDF, and then offers the share sheet, from which it prints. */
export function PrintEventButton({ event: { id, day, clientId, sync } }) {
  const { t } = useTranslation();
  const { made, failure, make, share } = useReport();

  if (made)
    return <Button busy={share.busy} icon="printer-outline" title={t('events:print.share')} onPress={share.run} />;

  return (
    <>
      {failure ? <Notice announce message={failure} title={t('reports:notMade')} tone="danger" /> : null}
      <Button
        busy={make.busy}
        disabled={Boolean(sync)}
        icon="file-pdf-box"
        title={sync ? t('events:print.unsent') : t('events:print.make')}
        variant="outline"
        onPress={() => make.run({ report: 'eventReport', eventId: id, clientId, from: day, to: day })}
      />
    </>
  );
}
