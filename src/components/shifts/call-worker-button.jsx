import { CallButton } from '#src/components/call-button.jsx';
import { useRecordsById } from '#src/hooks/use-record.js';

/** Phones a worker, if her page has a number. It also takes CallButton's props. */
export function CallWorkerButton({ userId, ...button }) {
  const worker = useRecordsById('users').get(userId);

  return <CallButton name={worker?.displayName.split(' ')[0]} number={worker?.phone} {...button} />;
}
