import { useTranslation } from 'react-i18next';

import { problemDetail, unitsLabel } from '#src/billing/billing-words.js';
import { Button } from '#src/components/button.jsx';
import { Chip } from '#src/components/chip.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

const ICONS = {
  noClockOut: 'clock-alert-outline',
  openFlag: 'flag-outline',
  noCode: 'tag-outline',
  noNote: 'file-sign',
  fewerInNotes: 'file-sign',
  noSignature: 'draw',
  noAuthorization: 'file-certificate-outline',
  mixedUnits: 'file-certificate-outline',
  overAuthorization: 'file-certificate-outline',
  expiredCredential: 'certificate-outline',
};

/** A visit in the daily audit, with a row that opens the fix for each problem. `actions` are from `useFindingActions`. */
export function FindingCard({ finding, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clientName, workerName, day, serviceCode, units, problems, exported } = finding;
  const named = [clientName, format.day(day)];

  return (
    <RowGroup>
      <ListRow
        detail={joinWithDots([format.day(day), workerName, serviceCode, exported && t('billing:alreadyExported')])}
        right={<Chip label={unitsLabel(t, format, units)} tone="warning" />}
        title={clientName}
      />
      {problems.map((problem) => {
        const [title, detail] = [t(`billing:problem.${problem}`), problemDetail(t, problem, finding)];

        return (
          <ListRow
            key={problem}
            detail={detail}
            icon={ICONS[problem]}
            label={[title, detail, ...named]}
            title={title}
            onPress={() => actions.fix(finding, problem)}
          />
        );
      })}
      <Button
        compact
        label={[t('billing:settle.title'), ...named].join(', ')}
        title={t('billing:settle.title')}
        variant="clear"
        onPress={() => actions.settle(finding)}
      />
    </RowGroup>
  );
}
