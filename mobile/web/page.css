@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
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
