import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { foldName } from '#domain/typing/fold-text.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Select } from '#src/components/select.jsx';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

const NOBODY = '';

/** Chooses which of the `places` from useOtherPlaces a location shares. `onChange` gets one of them, or nothing for none. */
export function SharedPlaceField({ places, place, onChange }) {
  const { t } = useTranslation();
  const options = useMemo(
    () => [
      { value: NOBODY, label: t('places:shared.nobody') },
      ...sortBy(places, ({ names }) => foldName(names)).map(({ id, names, locations: [{ label, address }] }) => ({
        value: id,
        label: names,
        detail: address?.startsWith(label) ? address : joinWithDots([label, address]),
      })),
    ],
    [places, t],
  );
  const value = place?.id ?? NOBODY;

  return (
    <FieldFrame hint={t('places:shared.hint')} label={t('places:shared.label')}>
      <Select
        label={t('places:shared.label')}
        options={options}
        value={value}
        onChange={(chosen) => chosen !== value && onChange(places.find(({ id }) => id === chosen))}
      />
    </FieldFrame>
  );
}
