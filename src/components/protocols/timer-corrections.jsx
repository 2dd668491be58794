import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MINUTE } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { FieldFrame } from '#src/components/field-frame.jsx';
import { Section } from '#src/components/layout/section.jsx';
import { Select } from '#src/components/select.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecords } from '#src/hooks/use-records.js';
import { changeTimer, moveTimer } from '#src/protocols/timer-thunks.js';

import { CancelTimerButton } from './cancel-timer-button.jsx';

const MINUTES_EARLIER = [0, 0.5, 1, 2, 3, 4, 5, 10, 15];

/** Corrects a running timer's start or its client, or cancels it. */
export function TimerCorrections({ timer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const clients = useRecords('clients')
    .records.filter(({ id, archived }) => !archived || id === timer.clientId)
    .map((client) => ({ value: client.id, label: fullName(client) }));

  const starts = MINUTES_EARLIER.map((minutes) => {
    const value = timer.tappedAt - minutes * MINUTE;
    const span = minutes < 1 ? `${minutes * 60} s` : format.duration(minutes * MINUTE);
    const label = minutes === 0 ? t('protocols:correct.atTap') : t('protocols:correct.before', { span });

    return { value, label, detail: format.time(value) };
  });

  return (
    <Section title={t('protocols:correct.title')}>
      <FieldFrame label={t('protocols:began')}>
        <Select
          label={t('protocols:began')}
          options={starts}
          searchable={false}
          value={timer.startedAt}
          onChange={(startedAt) => dispatch(changeTimer(timer.id, { startedAt }))}
        />
      </FieldFrame>
      {clients.length > 1 ? (
        <FieldFrame label={t('protocols:correct.client')}>
          <Select
            label={t('protocols:correct.client')}
            options={sortBy(clients, 'label')}
            value={timer.clientId}
            onChange={(clientId) => dispatch(moveTimer(timer.id, clientId))}
          />
        </FieldFrame>
      ) : null}
      <CancelTimerButton timer={timer} onCancelled={() => navigation.goBack()} />
    </Section>
  );
}
