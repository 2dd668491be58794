import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';

import { sameValue } from '#domain/records/revisions.js';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { selectDraft } from '#src/store/drafts.js';

import { rebaseDraft } from './draft.js';
import { defaultMessage } from './schema.js';
import { useDraft } from './use-draft.js';
import { useFieldFrames } from './use-field-frames.js';

/**
 * A react-hook-form for FormScreen. It scrolls to the first error, saves once, shows a failed save, asks before
 * discarding and keeps an encrypted draft.
 *
 * @param {object} options
 * @param {string} [options.draftKey] `kind/id`. Without one, no draft is kept.
 * @param {object} options.schema A zod schema.
 * @param {object} options.defaultValues Read once, so mount the form after its record has loaded.
 * @param {string[]} [options.alwaysKept] Fields that a draft keeps even if unchanged, because their default will be
 *   different when it is opened, as the present time is.
 * @param {(typed: object) => object} [options.restore] Gives the part of a draft that is still valid when the form
 *   opens.
 * @param {(sides: { typed, madeOn, current }) => object} [options.merge] In an editor, gives the fields in which the
 *   draft's changes and the record's can be combined without asking. See rebaseDraft.
 * @param {'back'|'reset'|'stay'} [options.after] What follows a save. `back` is skipped if `onSave` navigated, and
 *   `reset` clears the form for the next entry.
 * @param {(values: object, form: object) => *} options.onSave Gets the schema's output. It returns false to stay with
 *   nothing saved, as after a declined question, and throws to show a failure.
 * @returns {object} What useForm gives, with `submit`, `saving`, `leave` and `leaveBy`.
 */
export function useAppForm({ draftKey, schema, defaultValues, alwaysKept, restore, merge, after = 'back', onSave }) {
  const navigation = useNavigation();
  // Only a draft of an existing record can cross someone else's change. A new record's draft is restored as it is.
  const editsRecord = Boolean(useRoute().params?.id);
  const store = useStore();
  const confirm = useConfirm();
  const { t } = useTranslation();
  const { deskLayout } = useServices();
  const frames = useFieldFrames();
  const [blank, setBlank] = useState(defaultValues);
  const [draft, setDraft] = useState(() => {
    const kept = draftKey && selectDraft(store.getState(), draftKey);

    if (!kept) return null;

    const typed = restore ? restore(kept.typed) : kept.typed;

    return editsRecord ? rebaseDraft({ ...kept, typed }, defaultValues, { alwaysKept, merge }) : { typed };
  });
  // The fields that both the draft and the record have changed, and the side chosen for them: 'record' or 'draft'.
  const crossed = Object.keys(draft?.setAside?.typed ?? {});
  const [choice, setChoice] = useState(null);
  const [failure, setFailure] = useState(null);
  const mayLeave = useRef(false);
  const form = useForm({
    defaultValues: { ...blank, ...draft?.typed },
    mode: 'onTouched',
    resolver: zodResolver(schema, { error: defaultMessage }),
    shouldFocusError: false,
  });
  const dropDraft = useDraft(form, draftKey, blank, { alwaysKept, setAside: draft?.setAside });

  function choose(side) {
    form.reset({ ...form.getValues(), ...pick(side === 'draft' ? draft.setAside.typed : blank, crossed) });
    setChoice(side);
  }

  const agreesToLeaveOut = () =>
    confirm({
      title: t('drafts:crossed.question'),
      message: t('drafts:crossed.consequence'),
      confirmLabel: t('drafts:crossed.save'),
      cancelLabel: t('common:form.keepEditing'),
    });

  function startFrom(values) {
    form.reset(values);
    setBlank(values);
    setDraft(null);
    setFailure(null);

    return dropDraft();
  }

  async function save(values) {
    const leavesOutTyping = !choice && crossed.some((name) => sameValue(form.getValues(name), blank[name]));
    let saved = false;

    if (leavesOutTyping && !(await agreesToLeaveOut())) return;

    // If onSave navigates away by itself, the question about discarding must not appear.
    mayLeave.current = true;
    try {
      saved = (await onSave(values, form)) !== false;
    } finally {
      mayLeave.current = saved && after === 'back';
    }

    if (!saved) return;
    if (after !== 'back') return startFrom(after === 'reset' ? defaultValues : form.getValues());
    await dropDraft();
    if (navigation.isFocused()) navigation.goBack();
  }

  function showErrors(errors) {
    const names = frames.withErrors(errors);

    if (names.length) frames.reveal(names).then(deskLayout?.focusField);
    else setFailure(Object.values(errors)[0]?.message ?? 'validation:invalid');
  }

  const { run: submit, busy: saving } = useAction(
    async () => {
      // A saved form can still be tapped while it slides away.
      if (mayLeave.current) return;
      Keyboard.dismiss();
      setFailure(null);
      await form.handleSubmit(save, showErrors)();
    },
    { failure: t('common:form.saveFailed'), onFailure: setFailure },
  );

  const agreesToDiscard = () =>
    confirm({
      title: t('common:form.discardTitle'),
      message: t('common:form.discardMessage'),
      confirmLabel: t('common:form.discard'),
      cancelLabel: t('common:form.keepEditing'),
      danger: true,
    });

  usePreventRemove(form.formState.isDirty || Boolean(draft), async ({ data }) => {
    if (!mayLeave.current) {
      if (!(await agreesToDiscard())) return;
      await dropDraft();
    }

    navigation.dispatch(data.action);
  });

  async function startOver() {
    if (await agreesToDiscard()) await startFrom(defaultValues);
  }

  // Closes the form without a question, as when its record has just been removed.
  async function leaveBy(navigate) {
    mayLeave.current = true;
    await dropDraft();
    navigate();
  }

  const leave = () => leaveBy(() => navigation.goBack());

  const crossing = { fields: crossed, shown: choice ?? 'record', choose };

  return { ...form, leave, leaveBy, submit, saving, failure, frames, restored: Boolean(draft), crossing, startOver };
}
