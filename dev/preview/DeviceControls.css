.device-controls {
  color-scheme: light dark;
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  width: 320px;
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#ffffff, #161e19);
  color: light-dark(#111813, #eef3ef);
  font:
    13px/1.4 Inter-Medium,
    sans-serif;
  overflow-wrap: anywhere;

  h2 {
    margin: 0;
    font:
      17px Inter-Bold,
      sans-serif;
  }

  h3,
  label {
    display: grid;
    gap: 6px;
    margin: 0;
    color: light-dark(#5b6b62, #a3b2a9);
    font:
      12px Inter-Bold,
      sans-serif;
  }

  p {
    margin: 0;
  }

  a {
    color: light-dark(#15803d, #3ddc7f);
  }

  section {
    display: grid;
    gap: 6px;
  }

  form {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: end;
    gap: 8px;
  }

  input,
  select,
  button {
    box-sizing: border-box;
    width: 100%;
    min-height: 40px;
    padding: 8px 10px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#f0f4f2, #1f2923);
    color: light-dark(#111813, #eef3ef);
    font:
      13px Inter-Medium,
      sans-serif;
  }

  button {
    background: light-dark(#15803d, #3ddc7f);
    color: light-dark(#ffffff, #111813);
    cursor: pointer;
  }
}

.device-controls-selectors {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 8px;
}
