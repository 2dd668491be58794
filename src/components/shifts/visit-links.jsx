import { useTranslation } from 'react-i18next';

import { subjectOf } from '#domain/records/record-subject.js';
import { Button } from '#src/components/button.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useSubjectWords } from '#src/review/use-subject-words.js';
import { useLinkVisit } from '#src/shifts/use-link-visit.js';

/** Lets a supervisor say that a visit at other hours was a shift, and take that back. It takes what `useShiftDetails` gave. */
export function VisitLinks({ shift, visits, linkable }) {
  const { t } = useTranslation();
  const wordsOf = useSubjectWords();
  const link = useLinkVisit();
  const linked = visits.find(({ shiftLinked }) => shiftLinked);
  const when = (visit) => wordsOf('visits', subjectOf('visits', visit)).when;

  if (linked) {
    return (
      <>
        <Notice
          icon="link-variant"
          message={t(linked.sync ? 'missed:link.unsent' : 'missed:link.stands', { name: linked.authorName })}
          tone="neutral"
        />
        <Button compact title={t('missed:unlink.confirm')} variant="outline" onPress={() => link.run(linked, null)} />
      </>
    );
  }

  return linkable.length > 0 ? (
    <Section title={t('missed:link.list')}>
      <RowGroup>
        {linkable.map((visit) => (
          <ListRow
            key={visit.id}
            detail={when(visit)}
            icon="link-variant"
            title={visit.authorName}
            onPress={() => link.run(visit, shift)}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
