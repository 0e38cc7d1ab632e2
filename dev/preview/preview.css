@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

/* A phone draws neither scroll bars nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body.framed > div[style*='safe-area-inset'] {
  padding-top: 44px !important;
  padding-bottom: 24px !important;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#dfe5e1, #1b221e);
  font-family: Inter-Medium, sans-serif;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #050806;
  border-radius: 52px;
  box-shadow: 0 24px 64px #0004;
}
#device-controls {
  max-height: 100vh;
  overflow-y: auto;
}
