/* A field draws its own focus border, as on a phone. */
input,
textarea {
  outline: none;
}

/* A phone detaches inactive tabs. In a browser they would stay reachable with the Tab key. */
div[aria-hidden="true"]:has(h1) {
  visibility: hidden;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
