// Each shape lists the paths of its left half in a 120 × 120 view box, and the center and size of the sport's icon.
const CUP = {
  paths: [
    'M60 6H29v6h3v26c0 18 10 29 22 32v11c0 6-7 8-13 10v7h19Z',
    'M33 17H12v11c0 16 11 27 28 30l-3-8C26 47 19 39 19 28v-4h14Z',
  ],
  iconCenterY: 36,
  iconSize: 32,
};

const BALL = {
  paths: ['M60 2a26 26 0 0 0 0 52Z', 'M60 58c-9 0-17-4-23-11l13 38c0 3-5 5-9 6v7h19Z'],
  iconCenterY: 28,
  iconSize: 42,
};

const PLATE = {
  paths: ['M60 3a39 39 0 0 0 0 78v-7a32 32 0 0 1 0-64Z', 'M60 13a29 29 0 0 0 0 58Z', 'M60 79h-8l-11 13v6h19Z'],
  iconCenterY: 42,
  iconSize: 36,
};

const SHIELD = {
  paths: [
    'M60 3c-8 6-18 9-29 9v27c0 18 11 31 24 37v6c0 5-8 7-14 9v7h19Z',
    'M27 20H8c1 6 6 10 12 10h7ZM27 34H13c1 6 6 10 12 10h2ZM28 48h-9c2 6 7 10 13 10Z',
  ],
  iconCenterY: 38,
  iconSize: 34,
};

const SHAPES_BY_SPORT = {
  basketball: BALL,
  volleyball: BALL,
  football: SHIELD,
  softball: SHIELD,
  kickball: SHIELD,
  dodgeball: PLATE,
  ultimate: PLATE,
  tennis: PLATE,
  badminton: PLATE,
  pickleball: PLATE,
};

export const getTrophyShape = sportKey => SHAPES_BY_SPORT[sportKey] ?? CUP;
