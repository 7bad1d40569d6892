/*
 * A phone keeps the layout of a covered screen, and the browser's stack sets `display: none` on it. FlashList would
 * then measure every cell as empty and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  z-index: -1;
}
