import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { agencyCodeSchema } from '#domain/agency/agency-code.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Input } from '#src/components/input.jsx';
import { GateScreen } from '#src/components/sign-in/gate-screen.jsx';
import { LanguageSwitch } from '#src/components/sign-in/language-switch.jsx';
import { SignInNotice } from '#src/components/sign-in/sign-in-notice.jsx';
import { useAction } from '#src/hooks/use-action.js';
import { useServiceValue } from '#src/hooks/use-service-value.js';
import { useServices } from '#src/hooks/use-services.js';
import { useSession } from '#src/hooks/use-session.js';
import { signInReason } from '#src/session/reducer.js';
import { allowsOfflinePin } from '#src/session/rules.js';
import { isOutage } from '#src/session/sign-in.js';

import { NewcomerQuestions } from './newcomer-questions.jsx';
import { OfflinePin } from './offline-pin.jsx';

export function SignIn({ state }) {
  const { t } = useTranslation();
  const session = useSession();
  const { isDesk, network } = useServices();
  const online = useServiceValue(network, true);
  const [code, setCode] = useState(session.agencyCode);
  const [checked, setChecked] = useState(false);
  const [problem, setProblem] = useState(null);
  const [questions, setQuestions] = useState(null);
  const [usingPin, setUsingPin] = useState(false);
  const { data: agencyCode, error } = agencyCodeSchema.safeParse(code);
  const codeError = checked ? error?.issues[0].message : undefined;
  const offersPin = allowsOfflinePin(state.profile) && (!online || isOutage(problem));
  const notice = problem ?? signInReason(state);

  const signIn = useAction(async () => {
    setChecked(true);
    if (error) return;
    Keyboard.dismiss();
    setProblem(null);
    setProblem(await session.signIn(agencyCode, setQuestions));
  });

  function closeQuestions(outcome) {
    setQuestions(null);
    setProblem(outcome);
  }

  if (questions) return <NewcomerQuestions agencyCode={agencyCode} questions={questions} onDone={closeQuestions} />;
  if (offersPin && usingPin) return <OfflinePin profile={state.profile} onBack={() => setUsingPin(false)} />;

  const footer = (
    <>
      <Button
        busy={signIn.busy}
        title={isOutage(problem) ? t('common:retry') : t('auth:signIn.action')}
        variant="light"
        onPress={signIn.run}
      />
      {offersPin && !signIn.busy ? (
        <Button
          icon="dialpad"
          title={t('auth:offlinePin.use')}
          variant="clearLight"
          onPress={() => setUsingPin(true)}
        />
      ) : null}
      {state.signInChosen && !signIn.busy ? (
        <Button title={t('common:back')} variant="clearLight" onPress={() => session.chooseSignIn(false)} />
      ) : null}
    </>
  );

  return (
    <GateScreen footer={footer} message={t('auth:signIn.tagline')} title={t('auth:signIn.title')}>
      <SignInNotice name={state.profile?.displayName} notice={notice} />
      <Card>
        <FieldFrame error={codeError} hint={t('auth:code.hint')} label={t('auth:code.label')}>
          <Input
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus={isDesk}
            invalid={codeError}
            label={t('auth:code.label')}
            readOnly={signIn.busy}
            returnKeyType="go"
            value={code}
            onChangeText={setCode}
            onSubmitEditing={signIn.run}
          />
        </FieldFrame>
      </Card>
      <LanguageSwitch />
    </GateScreen>
  );
}
