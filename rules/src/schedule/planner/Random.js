/** A seeded 32-bit generator: a Weyl sequence passed through an integer hash. */
export class Random {
  constructor(seed) {
    this.state = Int32Array.of(Math.imul(seed, 0x2c1b3c6d));
  }

  /** Returns a number in [0, 1). */
  nextFloat() {
    this.state[0] += 0x9e3779b9;
    let bits = this.state[0];
    bits = Math.imul(bits ^ (bits >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return (bits >>> 2) / 2 ** 30;
  }

  /** Returns an integer in [0, length). */
  nextIndex(length) {
    return (this.nextFloat() * length) | 0;
  }

  pickItem(items) {
    return items[this.nextIndex(items.length)];
  }
}
