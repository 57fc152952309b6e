import { shareRowsById } from '../../src/utils/structuralSharing';

test.each([[[]], [[{ id: 'a' }, { id: 'b' }]], [[{ model: 'VP-700' }, { model: 'PM-12' }]]])(
  'the unchanged list %j keeps its identity',
  (rows) => {
    expect(shareRowsById(rows, JSON.parse(JSON.stringify(rows)))).toBe(rows);
  },
);

test('a row that moved keeps its identity', () => {
  const row = { id: 'a' };

  const rows = shareRowsById([row], [{ id: 'b' }, { id: 'a' }]);

  expect(rows[1]).toBe(row);
});
