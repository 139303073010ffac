body {
  background: #000;
}

iframe {
  width: 390px;
  height: 100%;
  max-height: 844px;
  margin: auto;
  border: 0;
  outline: 1px solid #25305f;
}

* {
  scrollbar-width: none;
}

/* A native header insets its buttons; the browser's stand-in for it does not. */
div:has(> div > [aria-label='Back']) {
  padding-inline: 18px;
}
