/* A phone draws neither scroll bars that take space nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
