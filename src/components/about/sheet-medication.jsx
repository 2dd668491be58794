import { Card } from '#src/components/card.jsx';
import { Text } from '#src/components/text.jsx';

/** One of the hospital sheet's medications. `lastDoseLabel` is in the sheet's language, which may not be the app's. */
export function SheetMedication({ medication: { drug, warnings, directions, lastDose }, lastDoseLabel }) {
  const last = lastDose && `${lastDoseLabel}: ${lastDose}`;

  return (
    <Card label={[drug, ...warnings, ...directions, last]}>
      <Text variant="strong">{drug}</Text>
      {warnings.length > 0 ? (
        <Text color="danger" variant="strong">
          {warnings.join('\n')}
        </Text>
      ) : null}
      {directions.length > 0 ? <Text>{directions.join('\n')}</Text> : null}
      {last ? <Text variant="detail">{last}</Text> : null}
    </Card>
  );
}
