import { useTranslation } from 'react-i18next';

import { MINUTE } from '#domain/calendar/days.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useSessionState } from '#src/hooks/use-session.js';
import { useSyncStatus } from '#src/hooks/use-sync-status.js';
import { useOwnWork } from '#src/standing/use-own-work.js';

// Home warns only after sync has failed for this long, since one lost answer is ordinary and is retried within seconds.
const SILENT_AFTER_MS = 2 * MINUTE;

/**
 * The user's work in words. `lines` has a `{ kind, text }` for each kind of work that waits. `brief` is the count of unsent
 * records for Home's header, and says that there are none only if nothing else waits either.
 */
export function useSyncSummary() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { sealedWork } = useSessionState();
  const { online, error, lastSyncAt, pendingCount, refusedCount, tooNewCount, downloaded } = useSyncStatus();
  // A phone that knows it is offline shows the offline banner. This warning is for a phone that seems connected but
  // cannot sync.
  const isSilent = online && error !== null && now - (lastSyncAt ?? 0) >= SILENT_AFTER_MS;
  const setAsideCount = useOwnWork().waiting.length;
  const unsentCount = pendingCount - refusedCount - tooNewCount;
  const texts = {
    refused: refusedCount > 0 && t('home:sync.refused', { count: refusedCount }),
    unsent: unsentCount > 0 && t('home:sync.waiting', { count: unsentCount }),
    tooNew: tooNewCount > 0 && t('versions:server.waiting', { count: tooNewCount }),
    setAside: setAsideCount > 0 && t('standing:waiting', { count: setAsideCount }),
    sealed: sealedWork && t('sync:sealed.title'),
    silent: isSilent && (lastSyncAt ? t('sync:silent', { time: format.dateTime(lastSyncAt) }) : t('sync:panel.failed')),
  };
  const lines = Object.entries(texts).flatMap(([kind, text]) => (text ? { kind, text } : []));
  const trouble = texts.refused || texts.unsent || (isSilent && t('home:sync.silent'));

  return { lines, downloaded, brief: lines.length === 0 ? t('home:sync.sent') : trouble };
}
