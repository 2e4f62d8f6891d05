import {
  createAddress,
  createBuildingOutline,
  createStreetLine,
  movePoint,
  POWISLE,
  setUpGazetteerBuilder,
} from './testGazetteer';

const buildGazetteer = setUpGazetteerBuilder();
const getPoint = (east, north = 0) => movePoint(POWISLE, { east, north });

/** Enough distant houses and streets to make the square dense. */
const DISTANT_POINTS = [
  ...Array.from({ length: 100 }, (_, index) =>
    createAddress(getPoint(index - 50, -400), 'ul. Daleka', `${index + 1}`),
  ),
  ...[-400, -450, -500, -550, -600].flatMap(north =>
    createStreetLine('Daleka', getPoint(-300, north), getPoint(300, north)),
  ),
];

/** Dobra runs east and Tamka north. Their rows mirror each other and leave the corner plot empty. */
function buildCorner(
  dobraNumbers,
  tamkaNumbers,
  { extraPoints = [], buildingOutlines = [] } = {},
) {
  return buildGazetteer(
    [
      ...createStreetLine('Dobra', getPoint(0), getPoint(200)),
      ...createStreetLine('Tamka', getPoint(0), getPoint(0, 200)),
      ...dobraNumbers
        .split(' ')
        .map((houseNumber, index) =>
          createAddress(
            getPoint(35 + 20 * index, 15),
            'ul. Dobra',
            houseNumber,
          ),
        ),
      ...tamkaNumbers
        .split(' ')
        .map((houseNumber, index) =>
          createAddress(
            getPoint(15, 35 + 20 * index),
            'ul. Tamka',
            houseNumber,
          ),
        ),
      ...extraPoints,
      ...DISTANT_POINTS,
    ],
    buildingOutlines,
  );
}

test.each([
  ['4 6 8 10', '1 3 5 7', 'ul. Dobra'],
  ['2 4 6 8', '3 5 7 9', 'ul. Tamka'],
])(
  'between Dobra %s and Tamka %s, the missing number is on %s',
  (dobraNumbers, tamkaNumbers, expectedStreet) => {
    const gazetteer = buildCorner(dobraNumbers, tamkaNumbers);
    expect(gazetteer.getAddressLabel(getPoint(15, 15))).toContain(
      expectedStreet,
    );
  },
);

test.each([
  ['2B 2 4 6', '2A 2 4 6', 'ul. Dobra'],
  ['2A 2 4 6', '2B 2 4 6', 'ul. Tamka'],
])(
  'between Dobra %s and Tamka %s, the missing letter is on %s',
  (dobraNumbers, tamkaNumbers, expectedStreet) => {
    const gazetteer = buildCorner(dobraNumbers, tamkaNumbers);
    expect(gazetteer.getAddressLabel(getPoint(15, 15))).toContain(
      expectedStreet,
    );
  },
);

test('a point a few metres from a known house takes its address, not a missing number', () => {
  const gazetteer = buildCorner('4 6 8 10', '1 3 5 7');
  expect(gazetteer.getAddressLabel(getPoint(15, 29))).toBe(
    'ul. Tamka 1, Warszawa',
  );
});

test('a point among the blocks of an estate belongs to it, although it has no centre line', () => {
  const gazetteer = buildCorner('2 4 6 8', '1 3 5 7', {
    extraPoints: [
      createAddress(getPoint(80, 70), 'os. Zielone', '3'),
      createAddress(getPoint(120, 70), 'os. Zielone', '5'),
    ],
  });
  expect(gazetteer.getAddressLabel(getPoint(80, 45))).toContain('os. Zielone');
});

test.each([
  ['south', getPoint(9, 15), getPoint(21, 27), 'ul. Dobra'],
  ['west', getPoint(15, 9), getPoint(27, 21), 'ul. Tamka'],
])(
  'a point on the %s wall of a corner building belongs to the street that the wall faces',
  (_side, southWest, northEast, expectedStreet) => {
    const gazetteer = buildCorner('4 6 8 10', '4 6 8 10', {
      buildingOutlines: [createBuildingOutline(southWest, northEast)],
    });
    expect(gazetteer.getAddressLabel(getPoint(15, 15))).toContain(
      expectedStreet,
    );
  },
);
