const CELLS_PER_DEGREE = 50;
const COLUMNS = 360 * CELLS_PER_DEGREE + 1;
const ROWS = 180 * CELLS_PER_DEGREE + 1;

const cellAt = (lng, lat) =>
  Math.round((lat + 90) * CELLS_PER_DEGREE) * COLUMNS + Math.round((lng + 180) * CELLS_PER_DEGREE);

/** The ground that an extract covers, in cells of about 2 km. A box would take in its neighbours. */
export class Footprint {
  #bits = new Uint8Array(Math.ceil((COLUMNS * ROWS) / 8));
  #cells = [];

  #has = (cell) => Boolean(this.#bits[cell >> 3] & (1 << (cell & 7)));

  add(lng, lat) {
    const cell = cellAt(lng, lat);
    if (this.#has(cell)) return;
    this.#bits[cell >> 3] |= 1 << (cell & 7);
    this.#cells.push(cell);
  }

  covers([lng, lat]) {
    return this.#has(cellAt(lng, lat));
  }

  /** How much of this ground another footprint covers, from 0 to 1. */
  shareWithin(other) {
    return this.#cells.filter(other.#has).length / this.#cells.length;
  }
}
