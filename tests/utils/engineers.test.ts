import { buildShortlist, suggestEngineer } from '../../src/utils/engineers';

function buildEngineers(count) {
  return Array.from({ length: count }, (_, id) => ({ id, openTicketCount: 1 }));
}

function listShortlistIds(engineers, selectedEngineer = null) {
  return buildShortlist(engineers, selectedEngineer).map(({ id }) => id);
}

test.each([
  [2, 'experienced'],
  [3, 'least-loaded'],
])(
  'with %d open tickets for the experienced engineer, the %s one is suggested',
  (openTicketCount, expectedId) => {
    const engineers = [
      { id: 'least-loaded', openTicketCount: 1, hasRepairedAsset: false },
      { id: 'experienced', openTicketCount, hasRepairedAsset: true },
    ];

    expect(suggestEngineer(engineers).id).toBe(expectedId);
  },
);

test('a shortlist has every engineer of a small team', () => {
  expect(listShortlistIds(buildEngineers(4))).toEqual([0, 1, 2, 3]);
});

test('the shortlist of a large team starts with the suggested engineer', () => {
  const engineers = buildEngineers(100);
  engineers[60].hasRepairedAsset = true;

  expect(listShortlistIds(engineers)).toEqual([60, 0, 1]);
});

test('an engineer who was selected by search joins the shortlist', () => {
  expect(listShortlistIds(buildEngineers(100), { id: 150 })).toEqual([150, 0, 1]);
});

test('selecting a listed engineer does not reorder the shortlist', () => {
  expect(listShortlistIds(buildEngineers(100), { id: 2 })).toEqual([0, 1, 2]);
});
