import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { entities } from '#domain/records/registry.js';
import { unknownChoices } from '#domain/versions/unknown-parts.js';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { useRecord } from '#src/hooks/use-record.js';

import { MissingRecord } from './missing-record.jsx';

/**
 * Gives an editor its record as it was when the editor opened. An edit is the difference from that copy: compared with
 * the live record, the form's old values would undo a change that someone else has made since.
 *
 * @param {object} props
 * @param {string} props.entity
 * @param {object} [props.params] The route's params, for useRecord. Without an `id` the editor makes a new record.
 * @param {string} props.title The screen's title while the record is missing.
 * @param {(original?: object) => React.ReactNode} props.children
 */
export function WithOriginal({ entity, params, title, children }) {
  const { t } = useTranslation();
  const { schema } = entities[entity];
  const result = useRecord(entity, params);
  const [original, setOriginal] = useState(result.record);

  if (!original && result.record) setOriginal(result.record);

  // A form offers only the choices that it knows, so saving it would replace one that a later release added.
  if (original && schema && unknownChoices(schema, original).length > 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="cellphone-arrow-down" message={t('versions:toEdit')} title={t('versions:update')} />
      </Screen>
    );
  }

  return params?.id && !original ? <MissingRecord result={result} title={title} /> : children(original);
}
