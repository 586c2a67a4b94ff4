@font-face {
  font-family: Rubik-Regular;
  src: url('../assets/fonts/Rubik-Regular.ttf');
}
@font-face {
  font-family: Rubik-Medium;
  src: url('../assets/fonts/Rubik-Medium.ttf');
}
@font-face {
  font-family: Rubik-Bold;
  src: url('../assets/fonts/Rubik-Bold.ttf');
}

body {
  margin: 0;
}

#phone {
  position: relative;
  display: flex;
  height: 100vh;
  overflow: clip;
}
