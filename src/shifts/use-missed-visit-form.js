import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import { settingsOf } from '#domain/agency/settings.js';
import { paragraph } from '#domain/records/fields.js';
import { chosenReasonCode } from '#src/agency/reason-code-forms.js';
import { useAppForm } from '#src/forms/use-app-form.js';
import { useAccount } from '#src/hooks/use-account.js';
import { decide } from '#src/review/review-thunks.js';
import { useToast } from '#src/toast/use-toast.js';

/** The form that closes a shift's alert as a missed visit, and the agency's `codes` for it. */
export function useMissedVisitForm(alert, onClosed) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const codes = settingsOf(useAccount().agency).missedVisitCodes;
  const form = useAppForm({
    schema: z.object({ reasonCode: chosenReasonCode(codes), reason: paragraph }),
    defaultValues: { reasonCode: null, reason: '' },
    async onSave(values) {
      await dispatch(decide({ ...alert, collection: 'alerts' }, { decision: 'missed', ...values }));
      toast(t('review:action.missed'));
      onClosed();
    },
  });

  return { form, codes };
}
