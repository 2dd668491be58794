import { Toggle, useControls } from './fields.jsx';

export function NotificationsSection({ now }) {
  const [{ notice, notifications, reminders }] = useControls();
  const due = reminders.filter(({ at }) => at <= now);

  return (
    <section aria-live="polite">
      <h2>Notifications</h2>
      <Toggle label={`Allowed (${reminders.length - due.length} scheduled)`} name="notifications" />
      <Toggle label="Exact alarms allowed" name="exactAlarms" />
      {(notifications ? due : []).map(({ id, title, body }) => (
        <p key={id} className="notice">
          <b>{title}</b> {body}
        </p>
      ))}
      {notice ? <p>{notice}</p> : null}
    </section>
  );
}
