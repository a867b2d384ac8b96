@font-face {
  font-family: 'Figtree-Regular';
  src: url('../src/assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../src/assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: 'Figtree-Bold';
  src: url('../src/assets/fonts/Figtree-Bold.ttf');
}

:root {
  color-scheme: light dark;
}
body {
  margin: 0;
  background: light-dark(#d9d5cc, #26292d);
}
#root {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 32px;
}
.phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
/* A browser's Tab key would still reach the transparent content behind the lock screen. */
[data-testid='lockable-content'][aria-hidden='true'] {
  visibility: hidden;
}
.panel {
  display: none;
}

@media (min-width: 800px) {
  .phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    box-shadow: 0 12px 48px #0003;
  }
  .panel {
    display: grid;
    align-content: start;
    gap: 12px;
    box-sizing: border-box;
    width: 320px;
    max-height: calc(100dvh - 32px);
    padding: 20px;
    overflow-y: auto;
    border-radius: 20px;
    background: light-dark(#fff, #181a1d);
    font:
      14px/1.4 'Figtree-Regular',
      sans-serif;
  }
}

.panel h2,
.panel h3 {
  margin: 0;
  font:
    15px 'Figtree-Bold',
    sans-serif;
}
.panel h2 {
  font-size: 19px;
}
.panel section {
  display: grid;
  gap: 6px;
}
.panel p {
  margin: 0;
}
.panel ol {
  max-height: 150px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  font-size: 13px;
}
.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel button {
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#f1ede7, #2c3136);
  font: inherit;
  cursor: pointer;
}
.panel .notification {
  display: grid;
  gap: 6px;
  padding: 12px;
  border-radius: 12px;
  background: light-dark(#dff0f2, #0c333d);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
