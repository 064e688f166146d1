/* On a phone, scroll bars take no room and a multiline input grows with its text. */

* {
  scrollbar-width: none;
}

textarea {
  field-sizing: content;
}
