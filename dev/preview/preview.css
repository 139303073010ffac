body {
  background: #000;
}

/* A wide window shows the app at a phone's width. */
#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* A native header insets its buttons; the browser's stand-in for it does not. */
div:has(> div > [aria-label='Back']) {
  padding-inline: 18px;
}
