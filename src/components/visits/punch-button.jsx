import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { GPS_WAIT } from '#domain/visits/gps-fix.js';
import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Text } from '#src/components/text.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useFormat } from '#src/hooks/use-format.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { abandonPunch, selectPunch } from '#src/visits/punch-thunks.js';
import { useVisitWords } from '#src/visits/use-visit-words.js';

/** A Button that shows the GPS wait above itself, where the thumb and the eye already are. */
export function PunchButton(button) {
  const punch = useSelector(selectPunch);

  return (
    <>
      {punch && !punch.failure ? <GpsProgress punch={punch} /> : null}
      <Button {...button} />
    </>
  );
}

function GpsProgress({ punch: { at, fix } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const format = useFormat();
  const words = useVisitWords();
  const now = useNow(every(250, at));

  useAnnouncement(t('clock:gps.finding'));

  return (
    <Column>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong">{t('clock:gps.finding')}</Text>
          <Text variant="detail">
            {fix
              ? t('clock:gps.soFar', { accuracy: words.accuracy(fix) })
              : t('clock:gps.timeKept', { time: format.time(at) })}
          </Text>
        </Column>
        <Button compact title={t('common:cancel')} variant="clear" onPress={() => dispatch(abandonPunch())} />
      </Row>
      <ProgressBar label={t('clock:gps.finding')} total={GPS_WAIT} value={now - at} />
    </Column>
  );
}
