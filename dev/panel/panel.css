#panel {
  color-scheme: dark;
  color: #e4edf2;
  font:
    13px Rubik-Regular,
    sans-serif;
  font-variant-numeric: tabular-nums;
  accent-color: #45c6d3;

  .sections {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    align-content: start;
    column-gap: 10px;
    overflow-y: auto;
    background: #16222c;
  }

  section {
    display: grid;
    grid-template-columns: 100%;
    gap: 5px;
    margin-bottom: 10px;
    padding: 10px 12px;
    border-radius: 10px;
    background: #20303d;
  }

  h2 {
    margin: 0 0 2px;
    color: #7fd8e1;
    font: 13px Rubik-Medium;
  }

  .row {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 8px;
  }

  .choices,
  form {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 5px;
  }

  .field {
    display: grid;
    flex: 1 1 70px;
    gap: 2px;
    color: #b3c3ce;
    font-size: 11.5px;
  }

  button,
  select,
  .field input,
  ::file-selector-button {
    height: 26px;
    box-sizing: border-box;
    padding: 0 8px;
    border: 1px solid #4a6072;
    border-radius: 6px;
    background: #2c4152;
    color: #e4edf2;
    font: 13px Rubik-Regular;
  }

  [type='file'] {
    width: 90px;
    color: transparent;
  }

  select {
    width: 124px;
  }

  .field input {
    background: #16222c;
  }

  button:hover {
    border-color: #45c6d3;
  }

  button:disabled {
    opacity: 0.5;
  }

  button[aria-pressed='true'] {
    background: #45c6d3;
    color: #06121f;
  }

  output {
    color: #b3c3ce;
    overflow-wrap: anywhere;
  }

  [role='alert'] {
    width: 100%;
    margin: 0;
    color: #ffb3ad;
  }

  ol {
    height: 190px;
    margin: 0;
    padding: 6px 8px;
    overflow-y: auto;
    border-radius: 6px;
    background: #16222c;
    font-size: 12px;
    list-style: none;
    overflow-wrap: anywhere;
  }

  li::before {
    content: attr(data-time) ' ';
    color: #93a7b5;
  }

  @media (width >= 900px) {
    flex: 0 1 640px;

    .fold {
      display: none;
    }

    .sections {
      max-height: calc(100dvh - 16px);
    }
  }

  @media (width < 900px) {
    /* A notch that stays inside the margin above every screen's controls. */
    .fold {
      position: fixed;
      z-index: 2;
      top: 0;
      left: calc(50% - 48px);
      width: 96px;
      height: 11px;
      border-top: 0;
      border-radius: 0 0 10px 10px;
      background: linear-gradient(#45c6d3 0 0) center / 32px 3px no-repeat
        #16222c;
    }

    .sections {
      position: fixed;
      z-index: 1;
      inset: 0;
      padding: 20px 10px 0;
    }

    [aria-expanded='false'] + .sections {
      display: none;
    }
  }
}
