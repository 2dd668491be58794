import { useTranslation } from 'react-i18next';

import { problemCause, problemOutcome, problemPlace } from '#domain/import/wording.js';
import { Notice } from '#src/components/notice.jsx';
import { Text } from '#src/components/text.jsx';

import { PreviewList } from './preview-list.jsx';

const MAX_RANGES = 30;

function Problem({ item }) {
  const { t } = useTranslation();

  return (
    <Notice
      message={problemCause(t, item)}
      title={problemPlace(t, item, MAX_RANGES)}
      tone={item.lost === 'file' || item.lost === 'record' ? 'danger' : 'warning'}
    >
      <Text variant="label">{problemOutcome(t, item)}</Text>
    </Notice>
  );
}

export function ImportProblems({ preview }) {
  return <PreviewList Item={Problem} count={preview.problemCount} list={preview.problems} name="problems" />;
}
