@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  color-scheme: light dark;
  --ink: light-dark(#1a2b32, #e7eff2);
  --soft: light-dark(#4c5b63, #9fb1b9);
  --card: light-dark(#ffffff, #17242a);
  --muted: light-dark(#f0f4f5, #1f3038);
  --accent: light-dark(#005f73, #7ccfe2);
  --top: 0px;
  --left: 0px;
  --width: 100vw;
  --height: 100dvh;
  --corner: 0px;
}

body {
  margin: 0;
  overflow: hidden;
  color: var(--ink);
  background: light-dark(#d9e1e4, #060c0f);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

/* The phone's screen. Sheets are added to the body, and are held to it too. */
#phone,
.system,
body > div:has([aria-modal]) {
  position: fixed;
  top: var(--top);
  left: var(--left);
  display: flex;
  width: var(--width);
  height: var(--height);
  overflow: clip;
  border-radius: var(--corner);
  contain: strict;
}

#starting {
  margin: auto;
  padding: 24px;
  text-align: center;
}

.large-text
  :is(
    [dir='auto']:not([aria-hidden='true'][style*='Material']),
    input,
    textarea
  ):not(aside *, [aria-hidden='true'] > :only-child) {
  zoom: 2;
}

aside h2 {
  margin: 0;
  font:
    18px/24px Inter-SemiBold,
    sans-serif;
  overflow-wrap: anywhere;
}
aside h3 {
  margin: 8px 0 0;
  font:
    13px/18px Inter-SemiBold,
    sans-serif;
}
aside p {
  margin: 0;
  color: var(--soft);
}
aside button,
aside input[type='password'],
.picker {
  box-sizing: border-box;
  min-height: 44px;
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  color: var(--ink);
  background: var(--muted);
  font:
    14px Inter-Medium,
    sans-serif;
}
aside button {
  cursor: pointer;
}
aside button.main {
  color: var(--card);
  background: var(--accent);
}
.picker {
  width: 100%;
  min-height: 56px;
  font-size: 18px;
}

.system {
  z-index: 2;
  align-items: flex-end;
  justify-content: center;
  background: rgb(0 0 0 / 45%);
}
.system > div {
  display: grid;
  flex: 1;
  gap: 8px;
  max-width: 400px;
  margin: 12px;
  padding: 20px;
  border-radius: 24px;
  background: var(--card);
  text-align: center;
}
.system form {
  display: grid;
  gap: 8px;
}
.system :is(img, iframe) {
  width: 100%;
  height: 50vh;
  border: 0;
  object-fit: contain;
}

/* On a narrow window the panel folds into a handle at the edge. */
.panel {
  position: fixed;
  top: 0;
  right: 0;
  z-index: 3;
  display: none;
  box-sizing: border-box;
  gap: 6px;
  width: 290px;
  max-height: var(--height);
  padding: 20px;
  overflow: auto;
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 8px 20px rgb(0 0 0 / 10%);
}
.panel.open {
  display: grid;
}
.panel button {
  min-height: 32px;
  text-align: left;
}
.panel label {
  display: flex;
  gap: 8px;
  align-items: center;
  accent-color: var(--accent);
}
aside button.handle {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 4;
  width: 8px;
  padding: 0;
  border-radius: 6px 0 0 6px;
  background: var(--soft);
  opacity: 0.3;
}

@media (min-width: 900px) {
  :root {
    --width: 390px;
    --height: min(844px, 100dvh - 32px);
    --top: calc((100dvh - var(--height)) / 2);
    --left: calc(50vw - 360px);
    --corner: 28px;
  }
  #phone {
    box-shadow: 0 12px 40px rgb(0 0 0 / 14%);
  }
  .panel {
    top: var(--top);
    left: calc(50vw + 62px);
    display: grid;
  }
  .handle {
    display: none;
  }
}
