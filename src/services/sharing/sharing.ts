export interface Sharing {
  /** Says "copied" where the text went to the clipboard for want of a share sheet. */
  text(message: string): Promise<'shared' | 'copied'>;
  pdf(html: string, title: string): Promise<void>;
  /** Removes any file that sharing left on the device. */
  forget(): Promise<void>;
}
