import { makeAutoObservable } from 'mobx';

/** The message in the toast. */
export class NoticeStore {
  current: { readonly text: string; readonly serial: number } | undefined = undefined;
  private count = 0;

  constructor() {
    makeAutoObservable(this, {}, { autoBind: true });
  }

  say(text: string): void {
    this.current = { text, serial: ++this.count };
  }

  dismiss(): void {
    this.current = undefined;
  }
}
