@import './fonts.css';

/* The theme's colours, for the moment before any script has run. */
:root {
  --ground: #f2f3f4;
  --text: #14191c;
  --accent: #b93e0a;
  --caution: #815500;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0e1113;
    --text: #f1f3f4;
    --accent: #ff8c42;
    --caution: #f0be55;
  }
}

html,
body {
  height: 100%;
  /* Pulling a list down must not reload a race. */
  overscroll-behavior-y: none;
}

body {
  display: flex;
  flex-direction: column;
  margin: 0;
  overflow: hidden;
  background: var(--ground);
  color: var(--text);
  font-family: 'Barlow-Regular', system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

noscript,
#notice > p {
  margin: 0;
  padding: 12px 16px;
  background: var(--caution);
  color: var(--ground);
}

/* A text field's box draws a ring of its own. */
:focus-visible:not(input, textarea) {
  outline: 2px solid var(--accent);
}

/* With no weight of its own, so that a row can draw its ring inside itself. */
:where(:focus-visible) {
  outline-offset: 2px;
}
