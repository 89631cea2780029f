/* The Latin, phonetic and currency ranges of ../assets/fonts, under the licence there. */
@font-face {
  font-family: Inter-Regular;
  src: url('./fonts/Inter-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('./fonts/Inter-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('./fonts/Inter-Bold.woff2');
  font-display: swap;
}
html,
body,
#root {
  height: 100%;
}
body {
  overflow: hidden;
  background: rgb(var(--page));
}
#root {
  display: flex;
  flex-direction: column;
}
