import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EVENT_FLAGS } from '#domain/events/events.js';
import { isUrgentItem } from '#domain/review/review.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { useToast } from '#src/toast/use-toast.js';

import { clearRoutine, decide } from './review-thunks.js';
import { useItemWords } from './use-item-words.js';

const closesEvent = ({ entity }, name) => name === 'acknowledge' && entity in EVENT_FLAGS;

export function decisionLabel(t, item, name) {
  if (closesEvent(item, name)) return t('events:close.action');
  if (name === 'acknowledge' && isUrgentItem(item)) return t('review:acknowledgeWithNote');

  // A new record that waits has no server copy to keep, so its choices read differently.
  return item.changes?.id ? t(`review:decideNew.${name}`) : t(`review:decide.${name}`);
}

/**
 * An action that decides one step of an event: `run({ items, choice, seenRev })`. It asks for the reason where the choice
 * needs one, and calls `onDecided` once the server has closed every item.
 */
export function useDecide(onDecided) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const wordsOf = useItemWords();
  // Doses that were missed together mostly have one explanation, so the next note starts as the last one.
  const lastNote = useRef('');

  async function askReason(item, name) {
    const closing = closesEvent(item, name) && { label: t('events:close.note'), hint: t('events:close.hint') };
    const isNote = name === 'acknowledge' && !closing;
    const { client, line } = wordsOf([item]);
    const reason = await confirm({
      title: decisionLabel(t, item, name),
      message: joinWithDots([client, line]),
      confirmLabel: t('review:confirm'),
      reason: closing || {
        hint: t('review:reasonHint'),
        ...(isNote && { label: t('review:note'), initial: lastNote.current }),
      },
    });

    if (isNote && reason) lastNote.current = reason;

    return reason;
  }

  return useAction(async ({ items, choice: { name, needsReason }, seenRev }) => {
    const reason = needsReason ? await askReason(items[0], name) : null;

    if (needsReason && !reason) return;

    if (items.length === 1) await dispatch(decide(items[0], { decision: name, reason, seenRev }));
    else if ((await dispatch(clearRoutine(items))) < items.length)
      return toast(t('review:refusal.changed'), { tone: 'danger' });

    toast(closesEvent(items[0], name) ? t('events:close.done') : t(`review:action.${name}`));
    onDecided?.();
  });
}
