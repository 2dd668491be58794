import { useTranslation } from 'react-i18next';

import { dosesOfDrug } from '#domain/medications/dose-limits.js';
import { SITES, SITES_BY_KIND } from '#domain/medications/sites.js';
import { Notice } from '#src/components/notice.jsx';
import { ChoiceField } from '#src/forms/choice-field.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';
import { siteLabel, whenLabel } from '#src/medications/dose-words.js';

/** Asks where a patch or an injection went, and says where the one before it did. `dose` is from `useDoseForm`. */
export function SiteField({ dose: { form, values, version, entry, context } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  if (!version.siteKind && !values.site) return null;

  const last = dosesOfDrug(context, version)
    .map((dose) => dose.entry)
    .find(
      ({ id, site, givenAt }) => id !== entry.id && site && (values.timing !== 'earlier' || givenAt <= entry.givenAt),
    );
  const optionOf = (site) => ({
    value: site,
    label: siteLabel(t, { site }),
    icon: site === last?.site ? 'history' : undefined,
  });

  return (
    <>
      <ChoiceField
        control={form.control}
        hint={
          last
            ? t('dosing:site.last', { site: siteLabel(t, last), when: whenLabel(format, last.givenAt, today) })
            : undefined
        }
        label={t('fields:name.site')}
        name="site"
        options={(SITES_BY_KIND[version.siteKind] ?? SITES).map(optionOf)}
      />
      {last && values.site === last.site && last.site !== 'otherSite' ? (
        <Notice announce message={t('dosing:site.same')} tone="warning" />
      ) : null}
    </>
  );
}
