import { useTranslation } from 'react-i18next';

import { Button } from '#src/components/button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useMessage } from '#src/i18n/use-message.js';

import { CrossedFieldsContext, DraftNotice } from './draft-notice.jsx';
import { FormContext } from './use-closing-action.js';
import { FieldFramesContext } from './use-field-frames.js';

/**
 * A Screen for a form, with its Save button, a failed save's message and the notice of a restored draft. It also takes
 * Screen's props.
 *
 * @param {object} props
 * @param {object} props.form What useAppForm gave.
 * @param {string} [props.saveLabel]
 * @param {string} [props.saveVariant] A Button's variant.
 * @param {boolean} [props.saveDisabled]
 * @param {React.ReactNode} [props.footer] Goes below Save.
 */
export function FormScreen({ form, saveLabel, saveVariant, saveDisabled, footer, children, ...screen }) {
  const { t } = useTranslation();
  const failure = useMessage(form.failure);

  return (
    <Screen
      narrow
      {...screen}
      footer={
        <>
          {failure ? <Notice announce message={failure} tone="danger" /> : null}
          <Button
            busy={form.saving}
            dataSet={{ submit: true }}
            disabled={saveDisabled}
            title={saveLabel ?? t('common:save')}
            variant={saveVariant}
            onPress={form.submit}
          />
          {footer}
        </>
      }
      scrollRef={form.frames.scroll}
    >
      <Column ref={form.frames.content} collapsable={false} gap="lg">
        {form.restored ? <DraftNotice form={form} /> : null}
        <FieldFramesContext value={form.frames.views}>
          <CrossedFieldsContext value={form.crossing.fields.join()}>
            <FormContext value={form}>{children}</FormContext>
          </CrossedFieldsContext>
        </FieldFramesContext>
      </Column>
    </Screen>
  );
}
