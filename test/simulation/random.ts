import { createHash } from "node:crypto";

/** A sequence that depends on its `path` alone, so that one step's draws cannot shift another's. */
export class Random {
  private drawCount = 0;

  constructor(private readonly path: string) {}

  createChild(name: string | number) {
    return new Random(`${this.path}/${name}`);
  }

  /** Both bounds are included. */
  drawInteger(minimum: number, maximum: number) {
    return minimum + (this.drawBytes().readUInt32BE() % (maximum - minimum + 1));
  }

  drawBoolean(truePct = 50) {
    return this.drawInteger(1, 100) <= truePct;
  }

  /** A decimal string with two decimals, between two whole amounts. */
  drawAmount(minimum: number, maximum: number) {
    return (this.drawInteger(minimum * 100, maximum * 100) / 100).toFixed(2);
  }

  drawUuid() {
    const hex = this.drawBytes().toString("hex");
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
  }

  drawItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(0, items.length - 1)];
  }

  /** From one to `maximumCount` distinct items, in any order. */
  drawItems<Item>(items: readonly Item[], maximumCount: number) {
    return this.shuffleItems(items).slice(0, this.drawInteger(1, maximumCount));
  }

  shuffleItems<Item>(items: readonly Item[]) {
    const shuffled: Item[] = [];
    for (const item of items) shuffled.splice(this.drawInteger(0, shuffled.length), 0, item);
    return shuffled;
  }

  private drawBytes() {
    return createHash("sha256").update(`${this.path}#${this.drawCount++}`).digest();
  }
}
