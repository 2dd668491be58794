import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { phoneNumber, shortText } from '#domain/records/fields.js';
import { changedFields, valuesOf } from '#domain/records/revisions.js';
import { hasNoName } from '#domain/team/identity.js';
import { memberSettingsSchema, membershipOf, ROLES } from '#domain/team/team.js';
import { foldName } from '#domain/typing/fold-text.js';
import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { WithOriginal } from '#src/components/records/with-original.jsx';
import { MemberSignIn } from '#src/components/team/member-sign-in.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { PhoneField } from '#src/forms/phone-field.jsx';
import { optional } from '#src/forms/schema.js';
import { ServerFormScreen } from '#src/forms/server-form-screen.jsx';
import { TextField } from '#src/forms/text-field.jsx';
import { ToggleField } from '#src/forms/toggle-field.jsx';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useRecords } from '#src/hooks/use-records.js';
import { useShiftsLeft } from '#src/shifts/use-shifts-left.js';
import { updateMember } from '#src/team/team-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

// For each state of membership, the `updateMember` action of the save button and of the red button.
const ACTIONS = {
  waiting: { save: 'approve', remove: 'decline' },
  declined: { save: 'approve' },
  active: { save: 'edit', remove: 'deactivate' },
  deactivated: { save: 'reactivate' },
};

const schema = memberSettingsSchema.extend({ phone: optional(phoneNumber), employeeNo: optional(shortText) });

export function MemberEditorScreen({ navigation, route }) {
  const { t } = useTranslation();

  return (
    <WithOriginal entity="users" params={route.params} title={t('fields:entity.users')}>
      {(member) => <MemberForm member={member} onRemoved={navigation.goBack} />}
    </WithOriginal>
  );
}

function useProgramOptions(member) {
  const { records } = useRecords('programs');
  const offered = records.filter(({ id, archived }) => !archived || member.programIds.includes(id));

  return sortBy(offered, ({ name }) => foldName(name)).map(({ id, name }) => ({ value: id, label: name }));
}

function MemberForm({ member, onRemoved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const isMe = useAccount().user.id === member.id;
  const programs = useProgramOptions(member);
  const membership = membershipOf(member);
  const { save, remove } = ACTIONS[membership];
  const name = member.displayName;
  const withShiftsLeft = useShiftsLeft('workerId', member.id);

  async function send(action, details) {
    await dispatch(updateMember({ id: member.id, action, ...details }));
    toast(t(`team:done.${action}`, { name: details?.changes?.displayName ?? name }));
  }

  const ask = (action, about = name) =>
    confirm({
      title: t(`team:question.${action}`, { name: about }),
      message: action === 'deactivate' ? withShiftsLeft(t('team:effect.deactivate')) : t(`team:effect.${action}`),
      confirmLabel: t(`team:action.${action}`),
      danger: true,
    });

  const form = useAppForm({
    schema,
    // Her name goes on every record that she makes, so nobody is approved under a sign-in's label.
    defaultValues: {
      ...valuesOf(member, Object.keys(schema.shape)),
      ...(membership === 'waiting' && hasNoName(member) && { displayName: '' }),
    },
    async onSave(values) {
      const changes = valuesOf(values, changedFields(member, values));

      if (isMe && changes.role && !(await ask('stepDown'))) return false;
      if (changes.role === 'supervisor' && !(await ask('promote', values.displayName))) return false;

      return send(save, { changes, seenProgramIds: member.programIds });
    },
  });
  const { control } = form;

  const removal = useAction(async () => {
    if (!(await ask(remove))) return;
    form.reset();
    await send(remove);
    onRemoved();
  });

  return (
    <ServerFormScreen form={form} saveLabel={t(`team:action.${save}`)} title={name}>
      {membership === 'waiting' || membership === 'deactivated' ? (
        <Notice message={t(`team:about.${membership}`)} title={t(`team:membership.${membership}`)} />
      ) : null}
      {membership === 'waiting' ? <MemberSignIn member={member} /> : null}
      <TextField control={control} label={t('fields:name.displayName')} name="displayName" />
      <ChoiceField
        segmented
        control={control}
        hint={t('team:hints.role')}
        label={t('fields:name.role')}
        name="role"
        options={ROLES.map((value) => ({ value, label: t(`fields:value.${value}`) }))}
      />
      <ChoiceField
        multiple
        control={control}
        hint={programs.length > 0 ? t('team:hints.programs') : t('team:hints.noPrograms')}
        label={t('fields:name.programIds')}
        name="programIds"
        options={programs}
      />
      <ToggleField
        control={control}
        hint={t('team:hints.noGps')}
        label={t('fields:name.noGpsAllowed')}
        name="noGpsAllowed"
      />
      <PhoneField optional control={control} label={t('fields:name.phone')} name="phone" />
      <TextField
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        hint={t('team:hints.employeeNo')}
        label={t('fields:name.employeeNo')}
        name="employeeNo"
      />
      {remove ? (
        <Button busy={removal.busy} title={t(`team:action.${remove}`)} variant="dangerOutline" onPress={removal.run} />
      ) : null}
    </ServerFormScreen>
  );
}
