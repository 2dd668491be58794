import { useTranslation } from 'react-i18next';

import { fullName } from '#domain/clients/clients.js';
import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Stat } from '#src/components/stat.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecordsById } from '#src/hooks/use-record.js';
import { periodLabel } from '#src/reports/report-periods.js';

const TONES = { unresolved: 'warning', unrecorded: 'danger' };

/** A finished report's figures, so that a supervisor learns of a gap before payroll or an auditor does. */
export function ReportSummary({ request, summary, onReview, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const client = useRecordsById('clients').get(request.clientId);
  const scope = [client && fullName(client), periodLabel(format, request)].filter(Boolean).join('\n');
  const empty = Object.values(summary).every((figure) => figure === 0);

  return (
    <>
      <Notice
        announce
        message={scope}
        title={empty ? t('reports:empty') : t('reports:ready')}
        tone={empty ? 'neutral' : 'success'}
      />
      <Row wrap>
        {Object.entries(summary).map(([name, figure]) => (
          <Stat
            key={name}
            label={t(`reports:figure.${name}`)}
            tone={figure > 0 ? TONES[name] : undefined}
            value={name.endsWith('Ms') ? format.duration(figure) : format.number(figure)}
          />
        ))}
      </Row>
      {summary.unresolved > 0 ? (
        <Notice
          action={{ title: t('reports:openReview'), onPress: onReview }}
          message={t('reports:unresolved', { count: summary.unresolved })}
          tone="warning"
        />
      ) : null}
      <Button title={t('reports:another')} variant="clear" onPress={onChange} />
    </>
  );
}
