import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { FlagList } from '#src/components/records/flag-list.jsx';
import { Text } from '#src/components/text.jsx';

/** A card of the Review list: one ReviewEvent, with the `words` that `useItemWords` gives for its items. */
export function ReviewCard({ event, words: { flags, client, line, remarks }, onPress }) {
  return (
    <Card label={[flags, client, line, remarks]} onPress={onPress}>
      <FlagList compact flags={event.flags} />
      <Column gap="xs">
        <Text variant="strong">{client}</Text>
        <Text variant="detail">{line}</Text>
        {remarks ? <Text variant="label">{remarks}</Text> : null}
      </Column>
    </Card>
  );
}
