import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { waiverDaysLeft } from '#domain/clients/clients.js';
import { SafetyChips } from '#src/components/about/safety-chips.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { useFieldWords } from '#src/records/use-field-words.js';

import { Allergies } from './allergies.jsx';

// The screen's height divided by the text's scale, below which the whole header would leave the tabs too little room.
const ROOMY_HEIGHT = 520;

const line = (parts, between = ' · ') => parts.filter(Boolean).join(between);

/**
 * The facts in the header of a client's profile. That header never scrolls away, so each line is cut short, and the
 * About screen has the full text. A small phone with large text keeps only the warnings.
 */
export function ClientFacts({ client, onSeeAll }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { describe } = useFieldWords();
  const { dob, gender, recordNo, programIds, waiverType, waiverId, waiverEnd } = client;
  const { height, fontScale } = useWindowDimensions();
  const daysLeft = waiverDaysLeft(client, today);
  const lines = [
    line([
      t('profile:born', { date: format.date(dob), age: format.age(dob, today) }),
      gender && describe('gender', gender),
      recordNo,
    ]),
    programIds.length > 0 && describe('programIds', programIds),
    line([line([waiverType, waiverId], ' '), waiverEnd && t('profile:waiverUntil', { date: format.date(waiverEnd) })]),
  ];

  return (
    <Column gap="sm">
      {height / fontScale < ROOMY_HEIGHT ? null : (
        <View>
          {lines.filter(Boolean).map((words) => (
            <Text key={words} color="onEveningMuted" maxFontSizeMultiplier={1.2} numberOfLines={1} variant="detail">
              {words}
            </Text>
          ))}
        </View>
      )}
      <Row wrap gap="xs">
        <Allergies client={client} onSeeAll={onSeeAll} />
        <SafetyChips client={client} />
        {daysLeft === null ? null : (
          <Chip
            icon="calendar-alert"
            label={daysLeft < 0 ? t('profile:waiverEnded') : t('profile:waiverEnds', { count: daysLeft })}
            tone="warning"
          />
        )}
        {client.archived ? <Chip label={t('roster:archive.done')} /> : null}
      </Row>
    </Column>
  );
}
