// How a road moves. Each pair is a range. It bends `swingDeg` to either side of where it is
// going, at `radiusM`, with `straightM` between bends. Its course strays by up to `detourDeg` for
// a few hundred metres, and by its share `wander` of a slow sway over kilometres.
const bends = (swingDeg, radiusM, straightM, detourDeg, wander = 1) => ({
  swingDeg,
  radiusM,
  straightM,
  detourDeg,
  wander,
});

/** Legs of `legM`, which bend like that, joined by hairpins of radius `hairpinM`. */
const climb = (legM, hairpinM, legBends) => ({ ...legBends, legM, hairpinM });

export const STYLES = {
  fast: bends([2, 12], [1200, 2400], [200, 600], 0, 0.1),
  town: bends([1, 12], [120, 300], [25, 50], 0, 0.3),
  valley: bends([4, 40], [60, 320], [10, 190], 30, 0.7),
  winding: bends([5, 60], [22, 130], [5, 100], 75),
  cliff: bends([8, 70], [13, 65], [2, 40], 90),
  gorge: bends([12, 75], [11, 36], [1, 14], 85),
  zigzags: climb([200, 950], [14, 30], bends([4, 34], [35, 130], [10, 70], 25)),
  hairpins: climb([60, 420], [11, 20], bends([4, 30], [18, 60], [4, 30], 35)),
  stairs: climb([30, 220], [11, 15], bends([4, 30], [13, 38], [2, 14], 40)),
  ladder: climb([20, 150], [10, 13], bends([6, 30], [12, 30], [2, 11], 30)),
  river: bends([10, 55], [90, 300], [5, 60], 35, 0.4),
};
