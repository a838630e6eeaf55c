/* Family, file and PostScript names are equal, so one fontFamily serves iOS,
   Android and the browser. */
@font-face {
  font-family: 'Inter-Regular';
  src: url('../../packages/mobile/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../packages/mobile/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../packages/mobile/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../packages/mobile/assets/fonts/Nunito-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #05060a;
  color: #f4f5fa;
  font-family: 'Inter-Regular', sans-serif;
}
#root {
  display: flex;
  overflow: clip;
}
.scene-error {
  margin: auto;
  padding: 24px;
  white-space: pre-wrap;
}
