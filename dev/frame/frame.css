:root {
  color-scheme: light dark;
  text-rendering: geometricPrecision;
}

/* As on a phone: a text area grows with its text, and scroll bars take no room. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* As on a phone, a covered screen keeps its size. A list of rows 0 high would draw them all. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}

/* Focus would otherwise scroll a sheet into view while it is still sliding in. */
[aria-modal] [style*="overflow: hidden"] {
  overflow: clip !important;
}

input[type="date"] {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: var(--body);
}

#samples {
  display: none;
}

@media (min-width: 860px) {
  /* Dialogs are mounted beside the root, so they get the same frame. */
  #root,
  body > div:has([aria-modal]) {
    position: fixed;
    inset: 0;
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: auto;
    border-radius: 32px;
    contain: strict;
  }

  #root {
    outline: 1px solid var(--outline);
  }

  #samples {
    position: fixed;
    top: 50%;
    left: calc(50% + 215px);
    display: grid;
    gap: 10px;
    width: 200px;
    translate: 0 -50%;
    color: var(--body);
    font:
      15px/1.4 Tajawal_500Medium,
      sans-serif;
  }

  #samples button {
    min-height: 44px;
    border: 1px solid var(--outline);
    border-radius: 14px;
    background: var(--surface);
  }

  #samples button:disabled {
    opacity: 0.5;
  }
}
