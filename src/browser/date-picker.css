.date-picker {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
  font:
    600 18px -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  form {
    width: 260px;
    padding: 24px 24px 12px;
    border-radius: 24px;
    background: #fff;
    color: #1b2a2d;
    text-align: end;
  }
  label {
    display: grid;
    gap: 16px;
    margin-bottom: 16px;
    text-align: start;
  }
  input,
  button {
    min-height: 48px;
    padding: 0 14px;
    font: inherit;
  }
  input {
    border: 1px solid #7a8c8f;
    border-radius: 8px;
    font-weight: 400;
  }
  button {
    border: 0;
    background: none;
    color: #14606b;
    font-size: 16px;
    cursor: pointer;
  }
}
