import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { nameAndAddress } from '#domain/clients/places.js';
import { foldName } from '#domain/typing/fold-text.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Select } from '#src/components/select.jsx';

const NOBODY = '';

/** Chooses which of the `places` from useOtherPlaces a location shares. `onChange` gets one of them, or nothing for none. */
export function SharedPlaceField({ places, place, onChange }) {
  const { t } = useTranslation();
  const options = useMemo(
    () => [
      { value: NOBODY, label: t('places:shared.nobody') },
      ...sortBy(places, ({ names }) => foldName(names)).map(({ id, names, locations }) => ({
        value: id,
        label: names,
        detail: nameAndAddress(locations[0]),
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
