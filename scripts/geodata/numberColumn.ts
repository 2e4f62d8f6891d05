const PAGE_LENGTH = 2 ** 12;

type Page = Float32Array | Uint32Array;

/** An append-only list outside the JavaScript heap that grows without copying. */
export class NumberColumn {
  length = 0;
  private readonly pages: Page[] = [];

  constructor(private readonly PageType: new (length: number) => Page) {}

  push(value: number): void {
    const offset = this.length % PAGE_LENGTH;
    if (offset === 0) {
      this.pages.push(new this.PageType(PAGE_LENGTH));
    }
    this.pages[this.pages.length - 1]![offset] = value;
    this.length += 1;
  }

  get(index: number): number {
    return this.pages[Math.floor(index / PAGE_LENGTH)]![index % PAGE_LENGTH]!;
  }
}
