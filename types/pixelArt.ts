/** A bitmap stored as source code: each character of `rows` is a key of `palette`, or `.` for transparent. */
export interface PixelArt {
  rows: readonly string[];
  palette: Readonly<Record<string, string>>;
}
