/* A phone draws neither scroll bars nor a focus ring around a text input. */
body * {
  scrollbar-width: none;
}

body input:focus {
  outline: none;
}

aside:empty {
  display: none;
}

@media (min-width: 760px) {
  :root {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    overflow: hidden;
    color-scheme: light dark;
    background: light-dark(#eef2f7, #101216);
  }

  :root > body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    margin: 0;
    overflow: clip;
    border-radius: 32px;
    box-shadow:
      0 0 0 8px light-dark(#1b2330, #34373e),
      0 24px 64px rgb(16 32 48 / 30%);
    /* Makes the body the containing block of fixed elements, which keeps modals inside it. */
    transform: translateZ(0);
  }
}

aside {
  width: 296px;
  max-height: 100vh;
  overflow-y: auto;
  color: light-dark(#4c5c73, #acafb5);
  font:
    13px/18px Inter_400Regular,
    system-ui,
    sans-serif;
}

aside h1 {
  margin: 0;
  color: light-dark(#102030, #f3f4f8);
  font:
    22px/28px Inter_700Bold,
    system-ui,
    sans-serif;
}

aside h2,
aside button {
  font:
    13px/18px Inter_600SemiBold,
    system-ui,
    sans-serif;
}

aside h2 {
  margin: 20px 0 8px;
}

aside p {
  margin: 4px 0 0;
}

aside dl,
aside button {
  padding: 9px 10px;
  border: 1px solid light-dark(rgb(44 62 88 / 16%), rgb(255 255 255 / 12%));
  border-radius: 12px;
  background: light-dark(#ffffff, #1b1d21);
}

aside dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 16px;
  margin: 0;
}

aside dd {
  margin: 0;
  color: light-dark(#102030, #f3f4f8);
  font-family: JetBrainsMono_400Regular, monospace;
  user-select: all;
}

aside .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

aside button {
  flex-grow: 1;
  color: light-dark(#102030, #f3f4f8);
  cursor: pointer;
}

aside button:hover {
  border-color: light-dark(#4c3fcb, #c7bfff);
}

aside button:active,
aside button[aria-pressed='true'] {
  background: light-dark(#4c3fcb, #c7bfff);
  color: light-dark(#ffffff, #000000);
}

aside output {
  display: block;
  min-height: 36px;
  margin-top: 16px;
  color: light-dark(#4c3fcb, #c7bfff);
}

/* A browser scrolls `overflow: hidden` to the caret, which would shift a sheet that is opening. */
[role='dialog'] > div {
  overflow: clip !important;
}
