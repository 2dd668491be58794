import './date-picker.css';

import { Modal } from 'react-native';

export function DatePicker({ mode, value, title, confirmLabel, cancelLabel, locale, onPick, onCancel }) {
  function submit(event) {
    event.preventDefault();
    onPick(new FormData(event.target).get('value'));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="date-picker">
        <form data-testid="date-picker" lang={locale} onSubmit={submit}>
          <label>
            {title}
            <input required defaultValue={value} name="value" type={mode} />
          </label>
          <button type="button" onClick={() => onCancel()}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
