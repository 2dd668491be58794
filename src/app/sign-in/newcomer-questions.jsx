import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { name as nameSchema } from '#domain/records/fields.js';
import { setUpCodeSchema } from '#domain/team/identity.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Input } from '#src/components/input.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { SignInNotice } from '#src/components/sign-in/sign-in-notice.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useSession } from '#src/hooks/use-session.js';

// After any other outcome she can try again from here, with what she has typed.
const FINAL_OUTCOMES = [null, 'awaiting-approval', 'ticket-expired'];

// A set-up code opens an account that already has a name, so with one no name is needed.
function readAnswers({ name, code }, { asksName }) {
  if (code.trim()) {
    const { data: setUpCode } = setUpCodeSchema.safeParse(code);

    return setUpCode ? { answers: { setUpCode } } : { errors: { code: 'auth:newcomer.codeLength' } };
  }

  if (!asksName) return {};

  const { data: displayName, error } = nameSchema.safeParse(name);

  return error ? { errors: { name: error.issues[0].message } } : { answers: { displayName } };
}

/**
 * Asks someone who has just signed in for the first time for her name, if her agency's server gave none, and for a set-up code,
 * while a supervisor has yet to use hers. `onDone` gets the notice for the sign-in screen to show.
 */
export function NewcomerQuestions({ agencyCode, questions, onDone }) {
  const { t } = useTranslation();
  const session = useSession();
  const [typed, setTyped] = useState({ name: '', code: '' });
  const [errors, setErrors] = useState({});

  const asksBoth = questions.asksName && questions.asksSetUpCode;

  const send = useAction(async () => {
    const { answers, errors: invalid } = readAnswers(typed, questions);

    setErrors(invalid ?? {});
    if (invalid) return;
    Keyboard.dismiss();

    const problem = answers
      ? await session.answerQuestions({ agencyCode, ticket: questions.ticket, ...answers })
      : 'awaiting-approval';

    if (FINAL_OUTCOMES.includes(problem)) onDone(problem);
    else setErrors(problem === 'wrong-set-up-code' ? { code: 'auth:newcomer.wrongCode' } : { problem });
  });

  const field = (key, { label, hint, ...input }) => (
    <Card>
      <FieldFrame error={errors[key]} hint={hint} label={label}>
        <Input
          autoCorrect={false}
          invalid={errors[key]}
          label={label}
          readOnly={send.busy}
          returnKeyType="go"
          value={typed[key]}
          onChangeText={(text) => setTyped({ ...typed, [key]: text })}
          onSubmitEditing={send.run}
          {...input}
        />
      </FieldFrame>
    </Card>
  );

  const footer = (
    <>
      <Button busy={send.busy} title={t('auth:newcomer.action')} variant="light" onPress={send.run} />
      {send.busy ? null : <Button title={t('common:back')} variant="clearLight" onPress={() => onDone(null)} />}
    </>
  );

  return (
    <GateScreen
      footer={footer}
      markSize={56}
      message={t('auth:newcomer.message')}
      tight={asksBoth}
      title={t('auth:newcomer.title')}
    >
      <SignInNotice notice={errors.problem} />
      {questions.asksName
        ? field('name', {
            label: t('auth:newcomer.name'),
            hint: t('auth:newcomer.nameHint'),
            autoCapitalize: 'words',
            autoComplete: 'name',
          })
        : null}
      {questions.asksSetUpCode
        ? field('code', {
            label: t('auth:newcomer.code'),
            hint: t('auth:newcomer.codeHint'),
            autoCapitalize: 'characters',
          })
        : null}
    </GateScreen>
  );
}
