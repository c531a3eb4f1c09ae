@font-face {
  font-family: Inter-Regular;
  src: url('../../apps/mobile/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../apps/mobile/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../apps/mobile/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../apps/mobile/assets/fonts/Inter-ExtraBold.ttf');
}

/* A phone matches its Korean and Japanese fallback to the font's weight; a browser must be told. */
@font-face {
  font-family: Inter-Bold;
  src: local('Noto Sans CJK JP Bold'), local('AppleSDGothicNeo-Bold'), local('Malgun Gothic Bold');
  unicode-range: U+3000-D7AF, U+FF00-FFEF;
}
@font-face {
  font-family: Inter-ExtraBold;
  src: local('Noto Sans CJK JP Bold'), local('AppleSDGothicNeo-Bold'), local('Malgun Gothic Bold');
  unicode-range: U+3000-D7AF, U+FF00-FFEF;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
  flex-direction: column;
}
#controls {
  display: none;
}

/* On a wide window the body is the phone. Its transform keeps dialogs and sheets inside it. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dfe6ec, #06090b);
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    outline: 1px solid light-dark(#aebac4, #3c4650);
    transform: translateX(0);
  }
}

@media (min-width: 800px) {
  body {
    transform: translateX(-180px);
  }
  #controls {
    display: block;
    inset: 0 auto 0 calc(50% + 48px);
    width: 320px;
    max-height: calc(100vh - 32px);
    padding: 0;
    border: 0;
    background: none;
    font:
      13px/1.5 Inter-Regular,
      sans-serif;
  }
}

#controls h2 {
  margin: 0;
  font: 15px Inter-Bold;
}
#controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 14px;
  min-width: 0;
  margin: 12px 0 0;
  border: 1px solid light-dark(#aebac4, #26313a);
  border-radius: 10px;
}
#controls details {
  width: 100%;
}
#controls pre {
  max-height: 240px;
  overflow: auto;
  font-size: 11px;
}
