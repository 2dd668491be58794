import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { needsMatching } from '#domain/import/column-fields.js';
import { problemCause } from '#domain/import/wording.js';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { ChosenFiles } from '#src/components/import/chosen-files.jsx';
import { ImportIntro } from '#src/components/import/import-intro.jsx';
import { ImportOutcome } from '#src/components/import/import-outcome.jsx';
import { ImportPreview } from '#src/components/import/import-preview.jsx';
import { Screen } from '#src/components/layout/screen.jsx';
import { Loading } from '#src/components/loading.jsx';
import { Notice } from '#src/components/notice.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Text } from '#src/components/text.jsx';
import { useConfirm } from '#src/confirm/use-confirm.js';
import { useAction } from '#src/hooks/use-action.js';
import { useOnline } from '#src/hooks/use-sync-status.js';
import { useDroppedFiles } from '#src/import/use-dropped-files.js';
import { useImport } from '#src/import/use-import.js';

export function ImportFileScreen({ navigation }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const online = useOnline();
  const { phase, files, choices, preview, outdated, failure, done, total, editedMeanwhile, ...actions } = useImport();
  const add = useAction(actions.addFile, { failure: t('import:pickFailed') });
  const drop = useAction(actions.addFiles, { failure: t('import:pickFailed') });
  const apply = useAction(actions.apply);
  const underWay = phase === 'importing' || phase === 'stopped';

  const locked = underWay || phase === 'reading' || !online;

  useDroppedFiles(locked ? null : drop.run);

  usePreventRemove(phase === 'importing', async ({ data }) => {
    const question = {
      title: t('import:leave.title'),
      message: t('import:leave.message'),
      confirmLabel: t('import:leave.confirm'),
    };

    if (await confirm(question)) navigation.dispatch(data.action);
  });

  const onServer = (title, onPress) => ({ title, onPress, disabled: !online });
  const startOver = { title: t('import:startOver'), variant: 'outline', onPress: actions.startOver };
  const needsUpdate = outdated || (total === 0 && preview?.tables.some(needsMatching));
  const updatePreview = {
    title: t('import:updatePreview'),
    disabled: !online || !outdated,
    onPress: actions.readAgain,
  };
  const importRecords = total > 0 ? onServer(t('import:apply', { count: total }), apply.run) : startOver;
  const mainAction = {
    choosing: { ...onServer(t('import:choose'), add.run), icon: 'file-upload-outline' },
    unread: failure?.refusal ? startOver : onServer(t('common:retry'), actions.readAgain),
    previewing: needsUpdate ? updatePreview : importRecords,
    importing: { title: t('import:importing'), disabled: true },
    stopped: failure?.refusal
      ? onServer(t('import:updatePreview'), actions.readAgain)
      : onServer(t('import:resume'), apply.run),
    finished: { ...startOver, title: t('import:again') },
  }[phase];
  const footer = (
    <>
      {phase === 'previewing' && preview.problemCount > 0 ? (
        <Text center color="danger" variant="label">
          {t('import:problemsFound', { count: preview.problemCount })}
        </Text>
      ) : null}
      <Button {...mainAction} busy={add.busy} />
    </>
  );

  // A new `key` remounts the Screen and so scrolls to the top, where each phase shows its result.
  return (
    <Screen key={phase} footer={mainAction ? footer : null} title={t('import:title')}>
      {online || failure || phase === 'finished' ? null : (
        <Notice icon="cloud-off-outline" message={t('import:offline')} tone="warning" />
      )}
      {failure ? (
        <Notice
          announce
          message={failure.refusal ? problemCause(t, failure.refusal) : t(`import:failure.${failure.code}`)}
          title={failure.file ?? (underWay ? t('import:stopped') : t('import:unread'))}
          tone="danger"
        />
      ) : null}
      {phase === 'choosing' ? <ImportIntro /> : null}
      {underWay ? (
        <Card>
          <Text tabular variant="heading">
            {t('import:progress', { done, total })}
          </Text>
          <ProgressBar label={t('import:title')} total={total} value={done} />
          {phase === 'importing' ? <Text variant="detail">{t('import:stayHere')}</Text> : null}
        </Card>
      ) : null}
      {files.length > 0 ? (
        <ChosenFiles files={files} locked={locked} onAdd={add.run} onRemove={actions.removeFile} />
      ) : null}
      {phase === 'reading' ? <Loading label={t('import:reading')} /> : null}
      {phase === 'previewing' ? <ImportPreview choices={choices} preview={preview} onChoose={actions.choose} /> : null}
      {phase === 'finished' ? (
        <ImportOutcome editedMeanwhile={editedMeanwhile} preview={preview} total={total} />
      ) : null}
    </Screen>
  );
}
