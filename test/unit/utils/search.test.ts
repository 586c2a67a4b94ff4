import {matching, sortedByName} from '../../../utils/search';

const named = (...names) => names.map(name => ({name}));

test.each([
  ['hutte', 'HÜTTE'],
  ['hütte', 'Hu\u0308tte'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['елка', 'Ёлка'],
  ['احد', 'أُحُد'],
  ['bh7', 'ＢＨ７'],
  ["tom's (", 'Tom’s (old) hut'],
])('%j finds %j', (query, name) => {
  expect(matching(named('Other', name), query)).toEqual([{name}]);
});

test('every word must be in the name or the notes', () => {
  const camps = [
    {name: 'Camp', notes: 'dry'},
    {name: 'Camp', notes: 'by water'},
  ];
  expect(matching(camps, ' water  camp')).toEqual([camps[1]]);
  expect(matching(camps, ' ')).toBe(camps);
});

test('names sort by their letters and the size of their numbers', () => {
  expect(
    sortedByName(named('Zelt', 'BH-10', 'bh-9', 'Ödsee', 'BH', 'Alm')),
  ).toEqual(named('Alm', 'BH', 'bh-9', 'BH-10', 'Ödsee', 'Zelt'));
});
