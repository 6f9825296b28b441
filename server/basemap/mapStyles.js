// Which ways the base map draws, as what, and from which zoom.
const style = (layer, className, minZoom, isArea = false) => ({
  layer,
  className,
  minZoom,
  isArea,
});
const road = (className, minZoom) => ({ ...style('roads', className, minZoom), isForMotors: true });

const ISLAND = style('water', 'island', 3, true);
const LAKE = style('water', 'lake', 8, true);
const RIVER = style('water', 'river', 9);

/** In drawing order. */
const ROADS = new Map([
  ['service', road('local', 14)],
  ['pedestrian', style('roads', 'local', 13)],
  ['living_street', road('local', 12)],
  ['residential', road('local', 12)],
  ['road', road('local', 11)],
  ['unclassified', road('local', 10)],
  ['tertiary_link', road('minor', 12)],
  ['secondary_link', road('minor', 12)],
  ['tertiary', road('minor', 9)],
  ['secondary', road('minor', 8)],
  ['primary_link', road('major', 11)],
  ['trunk_link', road('major', 11)],
  ['primary', road('major', 6)],
  ['trunk', road('major', 5)],
  ['motorway_link', road('motorway', 11)],
  ['motorway', road('motorway', 4)],
]);

export const STYLES = [ISLAND, LAKE, RIVER, ...ROADS.values()];
export const STYLED_KEYS = ['highway', 'waterway', 'natural'];

export function styleOf(tags, refs) {
  if (tags.highway) {
    const isClutter = tags.area === 'yes' || /^(driveway|parking_aisle)$/.test(tags.service);
    return isClutter ? undefined : ROADS.get(tags.highway);
  }
  if (tags.waterway === 'river' && !tags.tunnel) return RIVER;
  if (refs.length < 4 || refs[0] !== refs.at(-1)) return undefined;
  if (tags.natural === 'water') return LAKE;
  return tags.natural === 'coastline' ? ISLAND : undefined;
}
