@import '../../desk/desk.css';

* {
  scrollbar-width: none;
}

/* A browser has no system text size, so every text but the icons is enlarged here. */
[dir='auto']:not(input, textarea, [style*='MaterialDesignIcons'], [dir='auto'] *) {
  zoom: var(--text-scale);
}

:is(input, textarea)[dir='auto'] {
  font-size: calc(16px * var(--text-scale)) !important;
}
