import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { serviceNameIn } from '#domain/clients/service-names.js';
import { limits } from '#domain/records/limits.js';
import { parseList } from '#domain/typing/typed-lists.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Input } from '#src/components/input.jsx';
import { useField } from '#src/forms/use-field.js';

/** In a program's form, one box for the name of each service code that has been typed. */
export function ServiceNameFields({ control }) {
  const { t } = useTranslation();
  const codes = parseList(useWatch({ control, name: 'serviceCodes' }));
  const hint = t('roster:program.namesHint');
  const { value: serviceNames, change, frame } = useField({ control, name: 'serviceNames', hint });

  function rename(code, name) {
    const others = serviceNames.filter((service) => service.code !== code);

    change(name ? [...others, { code, name }] : others);
  }

  return codes.map((code, index) => {
    const label = t('roster:program.nameOf', { code });

    return (
      <FieldFrame key={code} optional hint={index === codes.length - 1 ? frame.hint : null} label={label}>
        <Input
          label={label}
          maxLength={limits.shortText}
          value={serviceNameIn({ serviceNames }, code) ?? ''}
          onChangeText={(name) => rename(code, name)}
        />
      </FieldFrame>
    );
  });
}
