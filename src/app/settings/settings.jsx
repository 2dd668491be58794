import { useTranslation } from 'react-i18next';

import { Avatar } from '#src/components/avatar.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Select } from '#src/components/select.jsx';
import { BiometricsToggle } from '#src/components/settings/biometrics-toggle.jsx';
import { SignOutButton } from '#src/components/settings/sign-out-button.jsx';
import { SyncPanel } from '#src/components/sync/sync-panel.jsx';
import { OwnCredentials } from '#src/components/team/own-credentials.jsx';
import { Text } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useServices } from '#src/hooks/use-services.js';
import { useSession } from '#src/hooks/use-session.js';
import { useLanguage } from '#src/i18n/use-language.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { device, isDesk } = useServices();
  const { agency, user } = useAccount();
  const session = useSession();
  const { choice, options, choose } = useLanguage();
  const language = useAction(choose);

  return (
    <Screen title={t('settings:title')}>
      <RowGroup>
        <ListRow
          detail={t('settings:roleAt', { role: t(`fields:value.${user.role}`), agency: agency.name })}
          left={<Avatar name={user.displayName} />}
          title={user.displayName}
        />
        {user.phone ? <ValueRow label={t('fields:name.phone')} value={user.phone} /> : null}
        {user.employeeNo ? <ValueRow label={t('fields:name.employeeNo')} value={user.employeeNo} /> : null}
      </RowGroup>
      <OwnCredentials />
      <SyncPanel />
      <Section title={t('settings:lock.title')}>
        <RowGroup>
          {isDesk ? null : <BiometricsToggle />}
          <ListRow detail={t('settings:lock.nowDetail')} title={t('settings:lock.now')} onPress={session.lock} />
        </RowGroup>
      </Section>
      <Section title={t('settings:language')}>
        <Select label={t('settings:language')} options={options} value={choice} onChange={language.run} />
      </Section>
      <SignOutButton isStillWanted={navigation.isFocused} />
      <Text center variant="detail">
        {t('settings:version', { version: device.version })}
      </Text>
    </Screen>
  );
}
