/** Matches non-empty text with single spaces between words and no control or format character. */
export const DISPLAY_TEXT_PATTERN = /^[^\s\p{C}]+( [^\s\p{C}]+)*$/u;
