import {
  buildTimeZoneOption,
  searchOptions,
} from '../../src/screens/administration/settingOptions';

const OPTIONS = ['America/New_York', 'Europe/Amsterdam', 'UTC'].map(buildTimeZoneOption);

function searchLabels(searchText) {
  return searchOptions(OPTIONS, searchText, 'UTC').map((option) => option.label);
}

test.each(['new york ', 'AMERICA', 'America/New_York'])('"%s" finds New York', (searchText) => {
  expect(searchLabels(searchText)).toEqual(['New York']);
});

test('the selected option is listed first, and the others by label', () => {
  expect(searchLabels('')).toEqual(['UTC', 'Amsterdam', 'New York']);
});
