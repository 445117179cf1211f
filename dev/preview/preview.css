@font-face {
  font-family: 'Inter';
  font-weight: 400;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter';
  font-weight: 500;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter';
  font-weight: 600;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter';
  font-weight: 700;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 500;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}

html {
  color-scheme: light dark;
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#f5f6f8, #0c0f15);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  width: 100vw;
  height: 100dvh;
  /* Clips to the frame, and makes it the containing block of `position: fixed` descendants. */
  contain: strict;
}

/*
 * A covered screen keeps its layout, as it does on a phone. React Navigation's web build sets
 * `display: none`, under which FlashList measures each row as 0 px and mounts all of them.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A one-line field that wraps grows with its text, as it does on a phone. */
textarea[enterkeyhint='done'] {
  field-sizing: content;
}

@media (min-width: 600px) {
  body {
    background: light-dark(#dfe2e9, #1f2532);
  }

  #root {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 16px;
    box-shadow:
      0 0 0 1px light-dark(#c9ced9, #283040),
      0 16px 48px #0c0f1533;
  }
}
