import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateAgency } from '#src/agency/agency-thunks.js';
import { useFirstSteps } from '#src/agency/use-first-steps.js';
import { Icon } from '#src/components/icon.jsx';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { useAccount } from '#src/hooks/use-account.js';
import { useAction } from '#src/hooks/use-action.js';
import { useToast } from '#src/toast/use-toast.js';

/** For a new agency's supervisors, on Home and the desk's Today: the steps to a first visit. Once hidden, it reads no records. */
export function FirstSteps() {
  const { agency, isSupervisor } = useAccount();

  return isSupervisor && agency.showFirstSteps ? <StepList /> : null;
}

function StepList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();
  const steps = useFirstSteps();
  const { run, busy } = useAction(async () => {
    await dispatch(updateAgency({ showFirstSteps: false }, { showFirstSteps: true }));
    toast(t('agency:steps.hidden'));
  });

  if (!steps) return null;

  const progress = { done: steps.filter(({ done }) => done).length, total: steps.length };
  const hide = { title: t('agency:steps.hide'), label: t('agency:steps.hideLabel'), busy, onPress: run };

  if (progress.done === progress.total)
    return <Notice action={hide} message={t('agency:steps.next')} title={t('agency:steps.allDone')} tone="success" />;

  return (
    <Section action={hide} detail={t('agency:steps.progress', progress)} title={t('agency:steps.title')}>
      <ProgressBar color="success" total={progress.total} value={progress.done} />
      <RowGroup>
        {steps.map(({ name, done, title, detail, opens }) =>
          done ? (
            <ListRow
              key={name}
              left={<Icon color="success" name="check-circle" />}
              title={title}
              value={t('common:done')}
            />
          ) : (
            <ListRow
              key={name}
              detail={detail}
              left={<Icon color="control" name="circle-outline" />}
              title={title}
              onPress={() => navigation.navigate(...opens)}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
