/** A first-in, first-out queue whose reader waits while it is empty. */
export class AsyncQueue<Item> {
  /** The items that nobody has taken. */
  readonly items: Item[] = [];
  private readonly readers: ((item: Item) => void)[] = [];

  addItem(item: Item): void {
    const reader = this.readers.shift();
    if (reader) {
      reader(item);
    } else {
      this.items.push(item);
    }
  }

  takeItem(): Promise<Item> {
    if (this.items.length > 0) {
      return Promise.resolve(this.items.splice(0, 1)[0]);
    }
    return new Promise((resolve) => this.readers.push(resolve));
  }
}
