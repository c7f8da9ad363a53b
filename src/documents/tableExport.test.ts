import {formatSubtitle} from './tableExport';

test('a subtitle names only the filters that are on', () => {
  expect(formatSubtitle(['Main depot', null, false, 'Drinks'])).toBe('Main depot, Drinks');
});

test('a subtitle ends with the search text', () => {
  expect(formatSubtitle(['Main depot'], 'rice')).toBe('Main depot, matching “rice”');
});
