/* A phone draws neither scroll bars that take space nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows of zero height and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, a text may shrink below its longest word. */
[dir='auto'] {
  min-width: 0;
}
