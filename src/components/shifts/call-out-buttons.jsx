import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { shiftIdOfReply } from '#domain/shifts/replies.js';
import { Button } from '#src/components/button.jsx';
import { useNow } from '#src/hooks/use-now.js';
import { routes } from '#src/navigation/routes.js';

/** The footer of a call-out in Review: "Find cover" until the shift ends, and the Button whose props are `acknowledge`. */
export function CallOutButtons({ callOut, acknowledge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useNow() >= callOut.endAt) return <Button {...acknowledge} />;

  return (
    <>
      <Button
        icon="account-search-outline"
        title={t('myWeek:findCover')}
        onPress={() => navigation.navigate(routes.shiftCover, { shiftId: shiftIdOfReply(callOut) })}
      />
      <Button compact {...acknowledge} variant="clear" />
    </>
  );
}
