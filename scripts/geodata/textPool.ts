/** Gives each distinct text an id. The empty string has id 0. */
export class TextPool {
  readonly texts: string[] = [''];
  private readonly idsByText = new Map([['', 0]]);

  getId(text: string): number {
    let id = this.idsByText.get(text);
    if (id === undefined) {
      id = this.texts.push(text) - 1;
      this.idsByText.set(text, id);
    }
    return id;
  }
}
