// The ground that an extract covers, as a count of its nodes in each square of about a kilometre.
// A box would take in its neighbours, and the stray nodes of borders and long routes.

const SQUARES_PER_DEGREE = 100;
const COLUMNS = 2 ** 16;
/** Squares are held in sheets of 64 by 64. */
const SHEET_BITS = 6;
const SHEET_MASK = 2 ** SHEET_BITS - 1;
const MAX_COUNT = 2 ** 16 - 1;

const [EAST, NORTH] = [1, COLUMNS];
const SIDES = [EAST, -EAST, NORTH, -NORTH];
const AROUND = [0, ...SIDES, NORTH + EAST, NORTH - EAST, EAST - NORTH, -EAST - NORTH];
/** Empty ground is an extract's own if it has nodes within so many squares on every side. */
const MAX_GAP = 5;

export const squareAt = (lng, lat) =>
  Math.floor((lat + 90) * SQUARES_PER_DEGREE) * COLUMNS +
  Math.floor((lng + 180) * SQUARES_PER_DEGREE);

const SHEET_CORNER = ~(SHEET_MASK * COLUMNS + SHEET_MASK);
const placeOnSheet = (square) =>
  (((square >> 16) & SHEET_MASK) << SHEET_BITS) | (square & SHEET_MASK);

export class Footprint {
  #sheets = new Map();

  add(square, count) {
    const corner = square & SHEET_CORNER;
    if (!this.#sheets.has(corner)) this.#sheets.set(corner, new Uint16Array(4 ** SHEET_BITS));
    this.#sheets.get(corner)[placeOnSheet(square)] = Math.min(MAX_COUNT, this.#at(square) + count);
  }

  #at(square) {
    return this.#sheets.get(square & SHEET_CORNER)?.[placeOnSheet(square)] ?? 0;
  }

  *#squares() {
    for (const [corner, sheet] of this.#sheets) {
      for (let i = 0; i < sheet.length; i++) {
        if (sheet[i]) yield corner + (i >> SHEET_BITS) * NORTH + (i & SHEET_MASK);
      }
    }
  }

  #isNear = (square) => AROUND.some((step) => this.#at(square + step) > 0);

  isNear([lng, lat]) {
    return this.#isNear(squareAt(lng, lat));
  }

  covers([lng, lat]) {
    return this.#at(squareAt(lng, lat)) > 0;
  }

  /**
   * How much of this extract's data lies off another's ground: `share` of its nodes, from 0 to 1, and
   * `solidSquares`, which leaves out the thin lines that stray from every extract.
   */
  beyond(other) {
    let [total, outside, solidSquares] = [0, 0, 0];
    for (const square of this.#squares()) {
      total += this.#at(square);
      if (other.#isNear(square)) continue;
      outside += this.#at(square);
      if (AROUND.every((step) => this.#at(square + step) > 0)) solidSquares++;
    }
    return { share: outside / total, solidSquares };
  }

  /**
   * Where this extract surely holds all of the map, judged beside an older one. Near its edge it may
   * only have been cut, so that is left out.
   */
  interiorBeside(older) {
    const isFull = (square) => this.#at(square) > older.#at(square) / 2;
    function isFullTowards(square, step) {
      for (let gap = 1; gap <= MAX_GAP; gap++) if (isFull(square + gap * step)) return true;
      return false;
    }
    const isOwn = (square) => isFull(square) || SIDES.every((step) => isFullTowards(square, step));
    const interior = new Footprint();
    for (const square of older.#squares()) {
      if (AROUND.every((step) => isOwn(square + step))) interior.add(square, 1);
    }
    return interior;
  }
}
