import { useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { routes } from '#src/navigation/routes.js';

/** Opens the program editor, and calls `onAdded` with the id of the program that the signed-in user then saves. */
export function AddProgramButton({ programs, onAdded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const programsAtTap = useRef(null);

  useEffect(() => {
    const added = differenceBy(programs, programsAtTap.current ?? programs, 'id').find(
      ({ userId }) => userId === user.id,
    );

    if (!added) return;
    programsAtTap.current = null;
    onAdded(added.id);
  });

  function openEditor() {
    programsAtTap.current = programs;
    navigation.navigate(routes.programEditor);
  }

  return <Button icon="plus" title={t('roster:program.add')} variant="outline" onPress={openEditor} />;
}
