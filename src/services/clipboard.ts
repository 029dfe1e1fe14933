export interface Clipboard {
  /**
   * Returns the clipboard's SVG item if it has one, otherwise its text. Returns an empty string if
   * it has neither, or if the user denies the iOS paste prompt.
   */
  readText(): Promise<string>;
}
