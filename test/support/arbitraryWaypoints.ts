import fc from 'fast-check';

const AWKWARD = [
  ...'aZ07 <>&;"\'=+-@,|[]\t\n\r\0\x1b\u00a0\ufeff\uffffüж山🏕',
  ...['u\u0308', ']]>', '<!--', '&amp;', '\r\n', '<wpt '],
];

const text = (maxLength: number) =>
  fc.string({unit: fc.constantFrom(...AWKWARD), maxLength, size: 'max'});

/** With every digit that a double holds, down to sizes that print with an exponent. */
export const numberUpTo = (limit: number) =>
  fc
    .integer({min: -1e9, max: 1e9})
    .map(share => (share * limit) / 1_000_000_007);

const figure = fc.option(fc.nat(99_999).map(thousandths => thousandths / 1000));

export const arbitraryDraft = fc.record({
  name: text(12).filter(name => name.replaceAll('\0', '').trim() !== ''),
  lat: numberUpTo(90),
  lon: numberUpTo(180),
  altitudeM: fc.option(numberUpTo(9000)),
  notes: text(30),
  symbol: fc.constantFrom('pin', 'summit', 'Flag, Blue', '=A1'),
  source: fc.constant('gps'),
  quality: fc.option(
    fc.record({
      hAccM: figure,
      vAccM: figure,
      fixType: fc.constantFrom(
        'gps',
        'dgps',
        'rtkFixed',
        'rtkFloat',
        'unknown',
      ),
      hdop: figure,
      vdop: figure,
      pdop: figure,
      satellitesUsed: fc.option(fc.nat(40)),
      ellipsoidalHeightM: figure,
      correctionAgeS: figure,
      time: fc.constant('2026-06-01T06:00:00.200Z'),
      antennaHeightM: fc.constantFrom(0, 1.8),
      fixCount: fc.integer({min: 1, max: 600}),
    }),
  ),
});
