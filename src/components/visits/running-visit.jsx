import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { hasPin } from '#domain/clients/places.js';
import { punchOf } from '#domain/visits/punches.js';
import { isOpenTooLong, latestUsualEnd, visitSpan } from '#domain/visits/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Mark } from '#src/components/mark.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { namesIn } from '#src/groups/group-words.js';
import { useClientVisits } from '#src/groups/use-client-visits.js';
import { useFormat } from '#src/hooks/use-format.js';
import { every, useNow } from '#src/hooks/use-now.js';
import { useToday } from '#src/hooks/use-today.js';
import { sentence } from '#src/i18n/sentence.js';
import { routes } from '#src/navigation/routes.js';
import { useEndWithoutPunch } from '#src/visits/use-end-without-punch.js';
import { useProgramAndPlace, useServiceLine, useVisitWords } from '#src/visits/use-visit-words.js';

/**
 * The open visit's card, with its timer. `brief` is Home's, which leaves room for the "To do" list: it has no service, and gives
 * the position only if the punch could not be matched to the location.
 */
export function RunningVisit({ visit, brief }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useVisitWords();
  const today = useToday();
  const members = useClientVisits(visit).records;
  const names = namesIn(members, visit);
  const service = useServiceLine(visit);
  const { place } = useProgramAndPlace(visit);
  const endWithoutPunch = useEndWithoutPunch();
  const { start } = visitSpan(visit);
  const now = useNow(() => latestUsualEnd(visit) + 1);
  const since = t('clock:since', { time: words.timeOn(start, today) });
  const accuracy = words.accuracy(punchOf(visit, 'in').fix);
  const noPin = place && !hasPin(place) ? t('places:notVerified', { accuracy }) : null;
  const doubt = visit.outsideRadius ? t('clock:gps.outside', { accuracy }) : noPin;
  const position = doubt ?? accuracy;
  const open = () => navigation.navigate(routes.visit, { id: visit.id, day: visit.day });

  return (
    <>
      {brief ? (
        <Card contentStyle={styles.brief} tone="evening">
          <Row between wrap style={styles.lines}>
            <Touchable label={sentence([names, since, doubt])} style={styles.button} onPress={open}>
              <Row gap="xs">
                <Text color="onEvening" style={styles.names} variant="strong">
                  {names}
                </Text>
                <Icon color="onEveningMuted" name="chevron-right" size={20} />
              </Row>
              <Text color="onEveningMuted" variant="caption">
                {since}
              </Text>
            </Touchable>
            <Timer since={start} />
          </Row>
          {doubt ? (
            <Text color="onEveningMuted" variant="detail">
              {doubt}
            </Text>
          ) : null}
        </Card>
      ) : (
        <Card tone="evening">
          <Touchable label={sentence([names, service, position])} onPress={open}>
            <Row>
              <Column grow gap="xs">
                <Text color="onEvening" variant={members.length > 1 ? 'strong' : 'heading'}>
                  {names}
                </Text>
                <Text color="onEveningMuted" variant="detail">
                  {`${service}\n${position}`}
                </Text>
              </Column>
              <Icon color="onEveningMuted" name="chevron-right" />
            </Row>
          </Touchable>
          <Row wrap>
            <Mark size={28} />
            <Timer since={start} />
            <Text color="onEveningMuted" variant="caption">
              {since}
            </Text>
          </Row>
        </Card>
      )}
      {isOpenTooLong(visit, now) ? (
        <Notice
          action={{ title: t('clock:forgot.action'), onPress: () => endWithoutPunch(visit) }}
          message={t('clock:forgot.message')}
          title={t('clock:forgot.title')}
          tone="warning"
        />
      ) : null}
    </>
  );
}

// A component of its own, so that only the timer is drawn again each second.
function Timer({ since }) {
  const format = useFormat();
  const now = useNow(every(1000, since));

  return (
    <Text color="lamp" maxFontSizeMultiplier={1.3} role="timer" variant="figure">
      {format.timer(now - since)}
    </Text>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  brief: { gap: spacing.xs, paddingVertical: spacing.sm },
  lines: { rowGap: 0 },
  button: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', minHeight: sizes.target },
  names: { flexShrink: 1 },
}));
