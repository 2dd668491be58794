* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: #e9eeee;
  color: #1b2a2d;
  font:
    13px/1.4 system-ui,
    sans-serif;
  accent-color: #14606b;
}

header {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 8px 24px;
  background: #fff;
  border-bottom: 1px solid #d5dedf;
  h1 {
    flex: 1;
    margin: 0;
    font-size: 16px;
  }
  a {
    color: #14606b;
    font-weight: 600;
  }
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

button,
input:not([type='checkbox']),
select {
  min-height: 28px;
  padding: 0 8px;
  border: 1px solid #7a8c8f;
  border-radius: 6px;
  background: #fff;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

[popover] {
  padding: 16px 24px;
  border: 1px solid #d5dedf;
  border-radius: 12px;
  box-shadow: 0 12px 40px #0004;
  th,
  td {
    padding: 4px 20px 4px 0;
    text-align: start;
  }
}

.phone-with-panel {
  display: flex;
  gap: 16px;
  height: clamp(660px, 100vh - 78px, 880px);
}

.frame {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 10px solid #111718;
  border-radius: 44px;
  background: #fff;
  box-shadow: 0 12px 32px #0003;
  iframe {
    flex: 1;
    width: 390px;
    border: 0;
  }
}

.status-bar {
  position: absolute;
  inset-inline: 0;
  display: flex;
  justify-content: space-between;
  padding: 4px 28px;
  color: #fff;
  font-weight: 600;
}

.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 260px;
  overflow-y: auto;
  section {
    display: grid;
    gap: 6px;
    padding: 10px 12px;
    border-radius: 12px;
    background: #fff;
  }
  h2,
  p {
    margin: 0;
    font-size: inherit;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  select,
  input:not([type='checkbox']) {
    width: 150px;
  }
  input:invalid {
    border-color: #b3261e;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
  }
  .notice {
    padding: 8px;
    border-radius: 8px;
    background: #fdf0d9;
  }
}
