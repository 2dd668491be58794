import { useTranslation } from 'react-i18next';

import { parseShiftId } from '#domain/shifts/shift-ids.js';
import { useFormat } from '#src/hooks/use-format.js';

/** Gives the function that says why a shift is struck through: it was cancelled, or moved to another day. */
export function useCancellationWords() {
  const { t } = useTranslation();
  const format = useFormat();

  return ({ movedTo }) => {
    const moved = parseShiftId(movedTo);

    return moved ? t('shifts:movedTo', { day: format.day(moved.day) }) : t('shifts:cancelled');
  };
}
