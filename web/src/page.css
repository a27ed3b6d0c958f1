@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}
@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-Medium;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}
@font-face {
  font-family: Inter-Medium;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}
@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
}
@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02BA, U+1E00-1EFF;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../generated/icons.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

/* Drawn inside the control, where a card cannot clip it, in two colours so that it shows on any background. */
:focus-visible:not(input, textarea),
:has(> .date-time-input:focus-within) {
  outline: 2px solid #1d4ed8;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff;
}
[role='switch']:focus-visible {
  outline: 2px solid #1d4ed8;
  outline-offset: 2px;
  border-radius: 14px;
}

.date-time-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  box-sizing: border-box;
  opacity: 0;
  cursor: pointer;
}

.embedded-page {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

.wheel-input {
  position: absolute;
  inset: 0;
  cursor: grab;
  touch-action: none;
}

.pdf-view {
  flex: 1 1 0;
  padding: 16px;
  overflow: auto;
}
.pdf-view:empty::before {
  content: 'Opening the PDF…';
  display: grid;
  place-items: center;
  height: 100%;
  color: #5b6472;
  font: 13px Inter-Regular;
}
.pdf-view canvas {
  display: block;
  width: 100%;
  margin: 0 auto 16px;
  box-shadow: 0 1px 6px rgb(0 0 0 / 18%);
}

/* A multi-line field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
