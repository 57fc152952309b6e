import { describeAssetChanges } from '../../src/utils/assetEvents';

const formatAmount = (amount) => `$${amount}`;

test.each([
  ['status', 'in_use', 'out_of_service', 'Status: In use → Out of service'],
  ['assetCategory', 'other', 'furniture', 'Category: Other → Beds and furniture'],
  ['price', null, '3900.00', 'Purchase price: none → $3900.00'],
  ['warrantyEnd', '2025-03-14', null, 'Warranty end: 14 Mar 2025 → none'],
  ['isHighRisk', 'False', 'True', 'High risk: No → Yes'],
  ['department', 'Cardiology', 'ICU', 'Department: Cardiology → ICU'],
])('a change of %s is formatted for users', (field, oldValue, newValue, expected) => {
  const changes = [{ field, oldValue, newValue }];

  expect(describeAssetChanges({ type: 'edited', changes }, formatAmount)).toEqual([expected]);
});

test('a removed document is described by its type and contract number', () => {
  const changes = [
    { field: 'docType', oldValue: 'contract', newValue: null },
    { field: 'contractNo', oldValue: 'SC-0412', newValue: null },
  ];

  const lines = describeAssetChanges({ type: 'document_removed', changes }, formatAmount);

  expect(lines).toEqual(['Contract · SC-0412']);
});
