@import '../assets/fonts/web/fonts.css';

/* The ground and the focus ring are needed before the app's theme has loaded. */
:root {
  background: #fbf7f2;
  --focus: #8e2c48;
}

@media (prefers-color-scheme: dark) {
  :root {
    background: #1a1517;
    --focus: #f0a3b8;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: -1px;
}

/* A title takes the focus only to tell a screen reader where it is. */
h1:focus-visible {
  outline: none;
}

/* As on a phone, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}
