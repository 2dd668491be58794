import { useTranslation } from 'react-i18next';

import { isUrgent } from '#domain/review/review.js';
import { Chip } from '#src/components/chip.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';

const toneOf = (flag) => (isUrgent(flag) ? 'danger' : 'warning');

/**
 * Explains each flag in a Notice. A flag has its words in flags.json, and `isUrgent` decides its tone.
 *
 * @param {object} props
 * @param {string[]} [props.flags]
 * @param {boolean} [props.compact] Only names each flag, on a Chip.
 */
export function FlagList({ flags, compact }) {
  const { t } = useTranslation();

  if (!flags?.length) return null;

  return compact ? (
    <Row wrap gap="xs">
      {flags.map((flag) => (
        <Chip key={flag} label={t(`flags:${flag}.title`)} tone={toneOf(flag)} />
      ))}
    </Row>
  ) : (
    <Column gap="sm">
      {flags.map((flag) => (
        <Notice key={flag} message={t(`flags:${flag}.detail`)} title={t(`flags:${flag}.title`)} tone={toneOf(flag)} />
      ))}
    </Column>
  );
}
