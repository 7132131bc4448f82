@import './fonts.css';

:root {
  color-scheme: light dark;
  --card: light-dark(#fdfeff, #17212c);
  --outline: light-dark(#cbd5e2, #3d4c5f);
  --muted: light-dark(#4a5565, #a3b0c1);
}

body {
  margin: 0;
  background: light-dark(#dde4ef, #05080c);
  color: light-dark(#15202e, #edf2f8);
  font:
    14px Geist-Regular,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
}

.phone {
  position: relative;
  width: min(390px, 100vw);
  height: min(844px, 100vh - 24px);
  overflow: hidden;
  border-radius: 32px;
  background: var(--card);
  box-shadow:
    0 0 0 1px var(--outline),
    0 24px 60px rgb(20 40 80 / 20%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
}

.system-dialog {
  display: grid;
  gap: 8px;
  width: 250px;
  padding: 16px;
  border-radius: 18px;
  background: var(--card);
  text-align: center;
}

.system-dialog p {
  margin: 4px 0 8px;
  font: 16px Geist-SemiBold;
}

.panel {
  display: grid;
  gap: 12px;
  width: 320px;
  padding: 12px 0;
}

.panel section {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 18px;
  background: var(--card);
}

.panel :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  overflow-wrap: anywhere;
}

.panel h1 {
  font: 22px Geist-SemiBold;
}

.panel h2 {
  font: 14px Geist-SemiBold;
}

.panel p {
  color: var(--muted);
}

.panel ul {
  display: grid;
  gap: 6px;
  max-height: 160px;
  overflow-y: auto;
}

.panel :is(label, li) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
select,
::file-selector-button {
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  font: inherit;
}
