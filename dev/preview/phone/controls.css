/* On a phone, scroll bars take no room and a multiline input grows with its text. */

* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
}

/*
 * On a phone a covered screen keeps its size. Without one, a list on it would find that all its
 * rows fit, draw every one and lose its place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
