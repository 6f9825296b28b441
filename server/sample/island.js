// The plan of the sample island. Every name is made up. Positions are km east and north.

export const ISLAND_NAME = 'Sample Island';

// prettier-ignore
export const HEADLANDS = [
  [1, -18.6], [4, -17.8], [5, -15.2], [8.2, -14.4], [10.5, -11.5], [11.2, -7.5], [10.2, -4.5],
  [11.6, -1], [12, 3], [10.9, 7], [11.2, 10.4], [8.2, 12.6], [7.5, 16], [4.8, 17], [3, 19.6],
  [0.4, 18], [-0.8, 15.2], [-3, 17.2], [-6, 16], [-7, 12.8], [-10, 10.8], [-9.4, 7.4], [-7.4, 5],
  [-10.3, 3], [-11.5, -1], [-10.2, -4], [-11, -8], [-8.4, -10.2], [-7.5, -13.5], [-4.6, -14.6],
  [-2.8, -17.4],
];

/** East, north and radius. */
export const LAKES = [
  [-2.4, -5.2, 0.55],
  [2.2, 2.6, 0.7],
  [-0.6, 11.2, 0.5],
  [3.6, -13.4, 0.35],
];

/** Position, then population. */
export const TOWNS = {
  'Port Merrow': [7.6, -4.3, 104_000],
  Saltby: [7.2, -12.4, 14_000],
  'Selkie Bay': [1, -16.6, 11_000],
  Gullwick: [-5.6, -12.2, 1500],
  Westerholm: [-8.7, -6.8, 9000],
  'Skerry End': [-9.4, 0, 900],
  Kelpmouth: [-6, 5, 12_000],
  Ravensker: [-7.6, 9.8, 700],
  Fulmar: [-4, 14.6, 1400],
  Northolme: [3, 15.8, 21_000],
  Ternby: [7.5, 9.6, 8000],
  Eastmere: [8, 2.5, 2500],
  Millbeck: [4.4, -2.8, 1800],
  Aldermoor: [1, -1.5, 16_000],
  Highfold: [-1.6, 1.4, 800],
  Rowanford: [0.5, -12, 1600],
  Stonewater: [-1.6, -8.2, 6000],
  Larchby: [3.2, 11.6, 1300],
  Coldwell: [1, 7.8, 7000],
  Fernhollow: [-5.8, -3, 1700],
  Heathercombe: [4, -8.6, 900],
  Juniper: [4.8, 4.2, 600],
  Wrenfield: [-3.4, 9.6, 750],
};

export const PASSES = {
  'Eagle Pass': [-2.9, 4.6],
  'Windy Gap': [0.3, 4.6],
  'Shepherd Pass': [1.1, -5.4],
  'Kestrel Pass': [-4.9, 0.9],
  'Raven Saddle': [-4.9, -6.6],
  'Ember Pass': [-1.2, 7.6],
  'Curlew Gap': [3.3, -5.9],
  'Thistle Pass': [2.9, 6],
  'Bracken Saddle': [-2.6, -11.6],
};

/** Spots that roads run through, and that have no name on the map. */
export const BENDS = {
  southExit: [9, -10.6],
  cityExit: [9, -3.6],
  eastExit: [9.9, 2.4],
  northExit: [9.3, 7.8],
  firthHead: [-0.7, 13.6],
  southCape: [4, -14.6],
};

const ASCENT = 'winding hairpins';
const DESCENT = 'hairpins winding';

/** A route lists its stops, with the styles of road (see roadStyles.js) between each two. */
// prettier-ignore
export const ROUTES = [
  [{ highway: 'motorway', ref: 'M1', name: 'East Coast Motorway', oneway: 'no' },
    'southExit', 'fast', 'cityExit', 'fast', 'eastExit', 'fast', 'northExit'],
  [{ highway: 'trunk', name: 'Kestrel Tunnel', toll: 'yes', tunnel: 'yes' },
    'Aldermoor', 'fast', 'Fernhollow'],
  [{ highway: 'trunk', name: 'Saltby Link' }, 'Saltby', 'fast', 'southExit'],
  [{ highway: 'trunk', name: 'Harbour Link' }, 'Port Merrow', 'fast', 'cityExit'],
  [{ highway: 'trunk', name: 'Eastmere Link' }, 'Eastmere', 'fast', 'eastExit'],
  [{ highway: 'trunk', name: 'Ternby Link' }, 'Ternby', 'fast', 'northExit'],
  [{ highway: 'primary', ref: 'S1', name: 'Old Coast Road' },
    'Selkie Bay', 'valley', 'southCape', 'valley', 'Saltby', 'valley winding valley', 'Port Merrow',
    'valley', 'Eastmere', 'valley winding', 'Ternby', 'valley winding valley', 'Northolme'],
  [{ highway: 'primary', ref: 'S2', name: 'Western Corniche' },
    'Northolme', 'valley winding', 'firthHead', 'cliff winding', 'Fulmar', 'valley cliff winding',
    'Ravensker', 'winding gorge valley', 'Kelpmouth', 'valley cliff winding', 'Skerry End',
    'winding valley cliff', 'Westerholm', 'valley gorge winding', 'Gullwick',
    'winding cliff valley', 'Selkie Bay'],
  [{ highway: 'primary', ref: 'S3', name: 'Alder Valley Road' },
    'Port Merrow', 'valley', 'Millbeck', 'valley', 'Aldermoor', 'valley winding', 'Highfold'],
  [{ highway: 'primary', ref: 'S4', name: 'Rowan Valley Road' },
    'Selkie Bay', 'valley', 'Rowanford', 'valley cliff', 'Stonewater'],
  [{ highway: 'primary', ref: 'S5', name: 'Larch Valley Road' },
    'Northolme', 'valley', 'Larchby', 'gorge valley', 'Coldwell'],
  [{ highway: 'secondary', ref: 'S11', name: 'Eagle Pass Road' },
    'Highfold', ASCENT, 'Eagle Pass', 'stairs zigzags', 'Kelpmouth'],
  [{ highway: 'secondary', ref: 'S12', name: 'Windy Gap Road' },
    'Highfold', 'zigzags cliff', 'Windy Gap', DESCENT, 'Coldwell'],
  [{ highway: 'secondary', ref: 'S13', name: 'Shepherd Pass Road' },
    'Aldermoor', 'valley zigzags', 'Shepherd Pass', 'stairs winding winding', 'Stonewater'],
  [{ highway: 'secondary', ref: 'S14', name: 'Kestrel Pass Road' },
    'Highfold', ASCENT, 'Kestrel Pass', 'gorge zigzags', 'Fernhollow'],
  [{ highway: 'secondary', ref: 'S15', name: 'Raven Saddle Road' },
    'Stonewater', 'zigzags cliff', 'Raven Saddle', DESCENT, 'Fernhollow'],
  [{ highway: 'secondary', ref: 'S16', name: 'Fern Gorge Road' },
    'Fernhollow', 'gorge winding valley', 'Westerholm'],
  [{ highway: 'secondary', ref: 'S17', name: 'Ember Pass Road' },
    'Coldwell', ASCENT, 'Ember Pass', 'cliff zigzags', 'Wrenfield', 'valley winding', 'Ravensker'],
  [{ highway: 'tertiary', name: 'Curlew Gap Road' },
    'Rowanford', 'valley zigzags winding', 'Heathercombe', ASCENT, 'Curlew Gap', 'gorge winding',
    'Millbeck'],
  [{ highway: 'tertiary', name: 'Thistle Pass Road', 'access:conditional': 'no @ (Dec-Mar)' },
    'Juniper', 'cliff stairs', 'Thistle Pass', DESCENT, 'Coldwell'],
  [{ highway: 'tertiary', name: 'Juniper Moor Road' },
    'Millbeck', 'winding zigzags valley cliff', 'Juniper', 'hairpins winding valley', 'Ternby'],
  [{ highway: 'tertiary', name: 'Bracken Saddle Road' },
    'Stonewater', ASCENT, 'Bracken Saddle', 'zigzags cliff', 'Gullwick'],
  [{ highway: 'tertiary', name: 'Heather Road' }, 'Heathercombe', 'zigzags valley', 'Saltby'],
  [{ highway: 'tertiary', name: 'Wren Hill Road' }, 'Wrenfield', 'cliff zigzags valley', 'Fulmar'],
];

/** The spots that each river runs through, from its source to the sea. */
// prettier-ignore
export const RIVERS = [
  [[-2.6, 2.4], [-1.3, 1.6], [1.3, -1.1], [4.6, -2.4], [7.8, -5], [10.9, -5.4]],
  [[-2.4, -5.4], [-2, -8.3], [0.1, -12.1], [0.5, -16.6], [0.4, -18.9]],
  [[2.2, 3], [1.5, 7.7], [3.6, 11.5], [3.5, 15.8], [5.2, 17.4]],
  [[-3.8, -1], [-5.8, -3.4], [-8.5, -7.2], [-10.4, -9.3]],
];

/** Dead-end climbs, each named for the hamlet at its top. */
export const HAMLETS = `Skylark Cragside Hawkrigg Snowcote Pinehope Farthing Lantern Tarnhead
  Goatfell Mistley Brackenby Stillwater Owlcote Highgarth Sorrel Thornhope Windle Marlcombe Foxrigg
  Elderhope Harebell Quarrend Larkfield Ashgill Bellcote Mossgarth Dunlin Ploverby Yarrow Rookhope
  Cloudberry Teasel Whinfell Birchcote`.split(/\s+/);

export const STREET_NAMES = `Market Church Mill Station School Orchard Bridge Well Garden Chapel
  Baker Meadow Smithy Castle Willow Cooper Weaver Fountain Maple Granary Tanner Linden Beacon
  Hazel Abbey Holly Potter Spring Cedar Walnut`.split(/\s+/);
