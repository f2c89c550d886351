@font-face {
  font-family: Outfit-Regular;
  font-display: swap;
  src: url('../build/fonts/Outfit-Regular.woff2');
}
@font-face {
  font-family: Outfit-Regular;
  font-display: swap;
  src: url('../build/fonts/Outfit-Regular-Extended.woff2');
  unicode-range: U+0100-1FFF;
}
@font-face {
  font-family: Outfit-Medium;
  font-display: swap;
  src: url('../build/fonts/Outfit-Medium.woff2');
}
@font-face {
  font-family: Outfit-Medium;
  font-display: swap;
  src: url('../build/fonts/Outfit-Medium-Extended.woff2');
  unicode-range: U+0100-1FFF;
}
@font-face {
  font-family: Outfit-SemiBold;
  font-display: swap;
  src: url('../build/fonts/Outfit-SemiBold.woff2');
}
@font-face {
  font-family: Outfit-SemiBold;
  font-display: swap;
  src: url('../build/fonts/Outfit-SemiBold-Extended.woff2');
  unicode-range: U+0100-1FFF;
}
@font-face {
  font-family: Outfit-Bold;
  font-display: swap;
  src: url('../build/fonts/Outfit-Bold.woff2');
}
@font-face {
  font-family: Outfit-Bold;
  font-display: swap;
  src: url('../build/fonts/Outfit-Bold-Extended.woff2');
  unicode-range: U+0100-1FFF;
}
@font-face {
  font-family: Outfit-ExtraBold;
  font-display: swap;
  src: url('../build/fonts/Outfit-ExtraBold.woff2');
}
@font-face {
  font-family: Outfit-ExtraBold;
  font-display: swap;
  src: url('../build/fonts/Outfit-ExtraBold-Extended.woff2');
  unicode-range: U+0100-1FFF;
}
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('../build/fonts/MaterialDesignIcons.woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
  color-scheme: dark;
}
html {
  scrollbar-color: #3a3a40 transparent;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
.launch {
  width: 96px;
  margin: auto;
}

:focus-visible {
  outline: 2px solid #fff;
  outline-offset: -2px;
}
/* A text field shows its focus by its own accent ring. */
input:not([role='switch']):focus-visible,
textarea:focus-visible {
  outline: none;
}
input:autofill {
  -webkit-background-clip: text;
  -webkit-text-fill-color: #fff;
}
