/* What a mouse and a keyboard need, which React Native's styles cannot say. The colours are those of src/theme/tokens.js. */

@media (hover: hover) {
  /* A veil of mid teal darkens a light control and lightens a dark one. */
  :is(button, [role='button'], [role='tab'], [role='radio'], [role='checkbox']):not(
      [aria-disabled='true']
    ):hover::after {
    background: rgb(64 150 160 / 10%);
    border-radius: 8px;
    content: '';
    inset: 0;
    pointer-events: none;
    position: absolute;
  }
}

/* Two rings, so that one of them stands out on a light page and the other on the dark header and menu. */
:focus-visible:not(input, textarea, h1) {
  border-radius: 8px;
  box-shadow: 0 0 0 4px #ffb938;
  outline: 2px solid #0f3d44;
  z-index: 1;
}

/* A scrolling area fills its pane, which would cut off a ring around it. */
div[tabindex='0']:not([role]):focus-visible {
  border-radius: 0;
  box-shadow: none;
  outline-offset: -2px;
}

/* A dialog would cut off a ring around one of its options. Its body takes the focus first, and needs none. */
[aria-modal] div:is([role='radio'], [aria-label]:not([role])):focus-visible {
  box-shadow: none;
  outline-offset: -3px;
}

[aria-modal] div[tabindex='0']:not([role], [aria-label]):focus-visible {
  outline: none;
}

/* A page's title takes the focus only so that screen readers and Tab start there. */
h1:focus {
  outline: none;
}

/* A row that the arrows bring into view shows its whole ring. */
[data-row] * {
  scroll-margin: 16px;
}

* {
  scrollbar-color: #7a8c8f transparent;
  scrollbar-width: thin;
}
