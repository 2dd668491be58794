import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { splitToDo } from '#src/home/to-do.js';

/**
 * A section of Home with the next few things to do, and the rest behind a "more" row. It takes no room while there are none.
 *
 * @param {{ heading: string, rows: import('#src/home/to-do.js').ToDo[] }} props
 */
export function ToDoRows({ heading, rows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [whole, setWhole] = useState(false);
  const { next, rest } = splitToDo(rows);

  if (next.length === 0) return null;

  return (
    <Section gap="sm" title={heading}>
      <RowGroup>
        {(whole ? [...next, ...rest] : next).map(({ id, danger, icon, title, detail, route, params, element }) => (
          <Fragment key={id}>
            {element ?? (
              <ListRow
                danger={danger}
                detail={detail}
                icon={icon}
                title={title}
                onPress={() => navigation.navigate(route, params)}
              />
            )}
          </Fragment>
        ))}
        {whole || rest.length === 0 ? null : (
          <ListRow
            icon="dots-horizontal"
            title={t('home:toDo.more', { number: rest.length })}
            onPress={() => setWhole(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
