export interface TextClipboard {
  copy(text: string): Promise<void>;
  /** Empty when there is no text, or the user refuses the paste. */
  paste(): Promise<string>;
}
