import {
  BERLIN,
  createAddress,
  createStreetLine,
  LODZ,
  MARKI,
  movePoint,
  POWISLE,
  setUpGazetteerBuilder,
  VILLAGE,
} from './testGazetteer';

const buildGazetteer = setUpGazetteerBuilder();
const getPoint = (east, north = 0) => movePoint(POWISLE, { east, north });

describe('address label among sparse address points', () => {
  const gazetteer = buildGazetteer([createAddress(POWISLE, 'ul. Dobra', '31')]);

  test.each([
    [0, 'ul. Dobra 31, Warszawa'],
    [28, 'ul. Dobra 31, Warszawa'],
    [32, 'ul. Dobra, Warszawa'],
    [38, 'ul. Dobra, Warszawa'],
    [42, 'Warszawa'],
  ])('%d m from the point it is "%s"', (meters, expectedLabel) => {
    expect(gazetteer.getAddressLabel(getPoint(meters))).toBe(expectedLabel);
  });

  test('names no street when two are about equally likely', () => {
    const ambiguous = buildGazetteer([
      createAddress(getPoint(-20), 'ul. Dobra', '31'),
      createAddress(getPoint(22), 'ul. Tamka', '2'),
    ]);
    expect(ambiguous.getAddressLabel(getPoint(0))).toBe('Warszawa');
  });

  test('without a street, takes the locality of the adjacent addresses', () => {
    const ambiguous = buildGazetteer([
      createAddress(getPoint(-20), 'ul. Dobra', '31', 'Ząbki'),
      createAddress(getPoint(22), 'ul. Tamka', '2', 'Ząbki'),
    ]);
    expect(ambiguous.getAddressLabel(getPoint(0))).toBe('Ząbki');
  });
});

describe('address label among dense data', () => {
  const houses = Array.from({ length: 120 }, (_, index) =>
    createAddress(getPoint(index * 5 - 300, 15), 'ul. Dobra', `${index + 1}`),
  );
  const points = [
    ...houses,
    createAddress(getPoint(100, 23), 'ul. Cicha', '1'),
    ...createStreetLine('Dobra', getPoint(-300), getPoint(300)),
    ...[-400, -450, -500, -550, -600].flatMap(north =>
      createStreetLine(
        `Numer ${-north}`,
        getPoint(-300, north),
        getPoint(300, north),
      ),
    ),
  ];
  const gazetteer = buildGazetteer(points);

  test('names the street from further away, without a number', () => {
    expect(gazetteer.getAddressLabel(getPoint(0, 100))).toBe(
      'ul. Dobra, Warszawa',
    );
  });

  test('prefers a row of houses on a street to one slightly nearer house', () => {
    expect(gazetteer.getAddressLabel(getPoint(115, 27))).toBe(
      'ul. Dobra 84, Warszawa',
    );
  });

  test("a short street takes the register's spelling", () => {
    const spelled = buildGazetteer([
      ...points,
      ...createStreetLine(
        'Adama Asnyka',
        getPoint(-100, -200),
        getPoint(100, -200),
      ),
      createAddress(getPoint(0, -190), 'ul. A. Asnyka', '7'),
    ]);
    expect(spelled.getAddressLabel(getPoint(0, -190))).toBe(
      'ul. A. Asnyka 7, Warszawa',
    );
  });

  test('gives a pin on an address point that address', () => {
    expect(gazetteer.getAddressLabel(getPoint(100, 23))).toBe(
      'ul. Cicha 1, Warszawa',
    );
  });
});

test('a square with only scattered addresses names no street from afar', () => {
  const shelters = Array.from({ length: 120 }, (_, index) =>
    createAddress(
      getPoint(index * 5 - 300, 15),
      'ul. Dobra',
      `${7 * index + 1}`,
    ),
  );
  const lines = [0, -400, -450, -500, -550, -600].flatMap(north =>
    createStreetLine('Dobra', getPoint(-300, north), getPoint(300, north)),
  );
  const gazetteer = buildGazetteer([...shelters, ...lines]);
  expect(gazetteer.getAddressLabel(getPoint(0, 100))).toBe('Warszawa');
});

test('a street line without addresses gives the street', () => {
  const gazetteer = buildGazetteer(
    createStreetLine('Tamka', getPoint(-100), getPoint(100)),
  );
  expect(gazetteer.getAddressLabel(getPoint(0, 15))).toBe(
    'ul. Tamka, Warszawa',
  );
});

test('a house in a village without streets is named after the village', () => {
  const gazetteer = buildGazetteer([createAddress(VILLAGE, '', '12')]);
  expect(gazetteer.getAddressLabel(VILLAGE)).toBe('Zabagnie 12');
});

test('an address just across a cell edge is found', () => {
  const edge = { lat: 52.2, lng: 21.02 };
  const gazetteer = buildGazetteer([
    createAddress(movePoint(edge, { north: 10 }), 'ul. Różana', '5'),
  ]);
  expect(gazetteer.getAddressLabel(movePoint(edge, { north: -10 }))).toBe(
    'ul. Różana 5, Warszawa',
  );
});

test("a stray spelling of a street takes the map's spelling", () => {
  const gazetteer = buildGazetteer([
    ...createStreetLine('Szymona Koszyka', getPoint(-100), getPoint(100)),
    createAddress(getPoint(0, 15), 'ul. Koszyka S.', '7'),
  ]);
  expect(gazetteer.getAddressLabel(getPoint(0, 15))).toBe(
    'ul. Szymona Koszyka 7, Warszawa',
  );
});

test.each([
  ['Czesława Kłosia', 'ul. Cz. Kłosia'],
  ['Rotmistrza Witolda Pileckiego', 'ul. rtm. W. Pileckiego'],
  ['Księcia Józefa', 'ul. KsięciaJózefa'],
])(
  'the line "%s" and an address on "%s" are one street',
  (lineName, street) => {
    const gazetteer = buildGazetteer([
      ...createStreetLine(lineName, getPoint(-100), getPoint(100)),
      createAddress(getPoint(0, 15), street, '7'),
    ]);
    expect(gazetteer.getAddressLabel(getPoint(0, 15))).toBe(
      `ul. ${lineName} 7, Warszawa`,
    );
  },
);

describe('areas', () => {
  const gazetteer = buildGazetteer([createAddress(POWISLE, 'ul. Dobra', '31')]);

  test('the area label is the neighbourhood, even on an address point', () => {
    expect(gazetteer.getAreaLabel(POWISLE)).toBe('Powiśle');
  });

  test('the area label is the locality where it has no neighbourhoods', () => {
    expect(gazetteer.getAreaLabel(MARKI)).toBe('Marki');
  });

  test("a city's outskirts belong to it although another town is nearer", () => {
    expect(gazetteer.getAddressLabel({ lat: 52.32, lng: 21.09 })).toBe(
      'Warszawa',
    );
  });

  test('the voivodeship is that of the locality', () => {
    expect(gazetteer.getVoivodeship(LODZ)).toBe('łódzkie');
  });

  test('a point abroad is outside Poland and has no voivodeship', () => {
    expect(gazetteer.isInPoland(BERLIN)).toBe(false);
    expect(gazetteer.getVoivodeship(BERLIN)).toBeNull();
  });

  test('a point that matches nothing is labelled with its coordinates', () => {
    expect(gazetteer.getAddressLabel(BERLIN)).toBe('52.52000, 13.40000');
  });
});
