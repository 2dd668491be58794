import { useTranslation } from 'react-i18next';

import { CallButton } from '#src/components/call-button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';

/** @param {{ contacts: { name: string, role: string, phone: ?string }[] }} props `role` is already in words. */
export function ContactList({ contacts }) {
  const { t } = useTranslation();

  return contacts.length === 0 ? null : (
    <Section title={t('fields:name.contacts')}>
      <RowGroup>
        {contacts.map(({ name, role, phone }, index) => (
          <ListRow
            key={index}
            detail={[role, phone].filter(Boolean).join('\n')}
            right={
              <CallButton compact label={t('common:call.person', { name })} number={phone} title={t('about:call')} />
            }
            title={name}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
