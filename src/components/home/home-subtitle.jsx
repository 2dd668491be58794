import { useSyncSummary } from '#src/home/use-sync-summary.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

/** The text below Home's title: the day and the count of unsent records. As a component, it spares Home a render at each sync. */
export function HomeSubtitle() {
  const format = useFormat();

  return joinWithDots([format.day(useToday()), useSyncSummary().brief]);
}
