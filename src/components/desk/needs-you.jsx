import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { fullName } from '#domain/clients/clients.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { isUrgentItem } from '#domain/review/review.js';
import { FirstSteps } from '#src/components/agency/first-steps.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Loading } from '#src/components/loading.jsx';
import { NotDownloaded } from '#src/components/not-downloaded.jsx';
import { Text } from '#src/components/text.jsx';
import { TotalsAge } from '#src/components/totals/totals-age.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { sentence } from '#src/i18n/sentence.js';
import { whenLabel } from '#src/medications/dose-words.js';
import { useCountedDoses } from '#src/medications/use-agency-doses.js';
import { useCountedDose } from '#src/medications/use-counted-dose.js';
import { useRound } from '#src/medications/use-round.js';
import { routes } from '#src/navigation/routes.js';
import { useItemWords } from '#src/review/use-item-words.js';
import { useReviewEvents } from '#src/review/use-review-events.js';

// Each list gets a row for about this much of the window's height, so that both are in view.
const HEIGHT_PER_ROW = 210;

/** The side of Today: urgent Review items, overdue doses and a new agency's first steps. */
export function NeedsYou() {
  const styles = useStyles();

  return (
    <ScrollView contentContainerStyle={styles.lists} style={styles.side}>
      <TotalsAge />
      <UrgentItems />
      <OverdueDoses />
      <FirstSteps />
    </ScrollView>
  );
}

function UrgentItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wordsOf = useItemWords();
  const events = useReviewEvents();

  function rowOf({ items }) {
    const { flags, client, line } = wordsOf(items);
    const onPress = () => navigation.navigate(routes.reviewItem, { ids: map(items, 'id') });

    return { lines: [flags, client, line], onPress };
  }

  return (
    <FirstFew
      items={events.records.filter(({ items }) => items.some(isUrgentItem))}
      none={t('desk:today.noneUrgent')}
      renderItem={(event) => <NeedRow key={event.id} {...rowOf(event)} />}
      result={events}
      title={t('desk:today.urgent')}
      onSeeAll={() => navigation.navigate(routes.review)}
    />
  );
}

function OverdueDoses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mustUpdate } = useRound();
  const { doses, ...result } = useCountedDoses({ status: 'overdue' });

  if (mustUpdate) return null;

  return (
    <FirstFew
      items={sortBy(doses, ({ scheduledAt }) => -scheduledAt)}
      none={t('desk:today.noneOverdue')}
      renderItem={(dose) => <OverdueRow key={dose.id} dose={dose} />}
      result={result}
      title={t('desk:today.overdue')}
      onSeeAll={() => navigation.navigate(routes.doseList, { status: 'overdue' })}
    />
  );
}

function OverdueRow({ dose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useRound();
  const client = useRecordsById('clients').get(dose.clientId);
  const { version, open } = useCountedDose(dose);
  const when = whenLabel(format, dose.scheduledAt, today);

  return (
    <NeedRow
      lines={[t('desk:today.wasDue', { when }), client && fullName(client), version && drugLabel(version)]}
      onPress={open}
    />
  );
}

function FirstFew({ title, items, renderItem, none, result: { loading, complete, downloading }, onSeeAll }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const most = Math.max(2, Math.floor(useWindowDimensions().height / HEIGHT_PER_ROW));
  const all = t('home:team.seeAll', { total: items.length });

  function body() {
    if (loading) return <Loading />;
    if (!complete) return <NotDownloaded downloading={downloading} />;
    if (items.length === 0)
      return (
        <Row style={styles.none}>
          <Icon color="success" name="check-circle-outline" size={20} />
          <Text variant="detail">{none}</Text>
        </Row>
      );

    return (
      <View style={styles.rows}>
        <RowGroup>{items.slice(0, most).map(renderItem)}</RowGroup>
      </View>
    );
  }

  return (
    <Section
      action={
        complete && items.length > most ? { title: all, label: `${all}: ${title}`, onPress: onSeeAll } : undefined
      }
      title={title}
    >
      {body()}
    </Section>
  );
}

function NeedRow({ lines, onPress }) {
  const styles = useStyles();
  const [what, who, detail] = lines;

  return (
    <Touchable label={sentence(lines)} style={styles.row} onPress={onPress}>
      <Column grow style={styles.words}>
        <Text color="danger" numberOfLines={1} variant="label">
          {what}
        </Text>
        <Text numberOfLines={1} variant="label">
          {who}
        </Text>
        <Text numberOfLines={2} variant="detail">
          {detail}
        </Text>
      </Column>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  side: {
    backgroundColor: colors.panel,
    borderLeftColor: colors.outline,
    borderLeftWidth: 1,
    flexGrow: 0,
    flexShrink: 0,
    maxWidth: 440,
    minWidth: 260,
    width: '29%',
  },
  lists: { gap: spacing.lg, padding: spacing.lg },
  rows: { backgroundColor: colors.page, borderRadius: radius.card },
  row: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.sm },
  words: { gap: 0 },
  none: { paddingBottom: spacing.sm },
}));
