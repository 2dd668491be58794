import { useTranslation } from 'react-i18next';

import { visitSpan } from '#domain/visit-span.js';
import { Card } from '#src/components/card.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Comparison } from '#src/components/records/comparison.jsx';
import { RecordFields } from '#src/components/records/record-fields.jsx';
import { Text } from '#src/components/text.jsx';
import { useRecord } from '#src/hooks/use-record.js';

// What a supervisor needs to see in order to decide. `record` is the server's present copy.
export function ReviewEvidence({ item, record }) {
  const { t } = useTranslation();

  if (item.slot) return <RecordFields record={item.slot} />;
  if (item.changes?.id) return <RecordFields record={item.changes} />;
  if (item.entity === 'timeRequests') return <RequestedTime request={record} />;

  if (item.others) {
    return [...item.others, record].map((dose) => (
      <Section key={dose.id} title={dose.authorName}>
        <RecordFields record={dose} />
      </Section>
    ));
  }

  return (
    <>
      {item.detail ? <Notice message={item.detail} title={t('review:item.imported')} /> : null}
      {item.changes ? (
        <Card>
          <Comparison
            after={item.changes}
            afterLabel={t('review:item.theirs', { name: item.authorName })}
            before={record}
            beforeLabel={t('review:item.servers')}
          />
          {item.reason ? <Text>{t('review:history.reason', { reason: item.reason })}</Text> : null}
        </Card>
      ) : null}
      <RecordFields record={record} />
    </>
  );
}

function RequestedTime({ request }) {
  const { t } = useTranslation();
  const { record: visit } = useRecord('visits', { id: request.visitId, day: request.day });
  const { inAt, outAt, reason } = request;

  if (!visit) return <RecordFields record={request} />;

  const { start, end } = visitSpan(visit);

  return (
    <Card>
      <Comparison
        after={{ inAt, outAt }}
        afterLabel={t('review:item.requested')}
        before={{ inAt: start, outAt: end }}
        beforeLabel={t('review:item.recorded')}
      />
      <Text>{t('review:history.reason', { reason })}</Text>
    </Card>
  );
}
