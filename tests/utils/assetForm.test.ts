import {
  buildAssetFormValues,
  listConflictingFields,
  parseAssetFields,
} from '../../src/utils/assetForm';
import { getChangedValues } from '../../src/utils/changes';
import { buildAsset } from '../support/builders';

const ASSET = buildAsset();

function getChanges(edits) {
  return getChangedValues(parseAssetFields({ ...buildAssetFormValues(ASSET), ...edits }), ASSET);
}

test('an untouched form has no changes', () => {
  expect(getChanges({})).toEqual({});
});

test('white space and the notation of a price are not changes', () => {
  expect(getChanges({ name: ' Infusion pump ', price: '3900,0' })).toEqual({});
});

test('a cleared optional field becomes null', () => {
  expect(getChanges({ barcode: ' ', price: '' })).toEqual({ barcode: null, price: null });
});

test('a field conflicts only if both sides changed it to different values', () => {
  const latest = buildAsset({ location: 'Cath lab', model: 'VP-710', price: '1.00' });
  const changes = { location: 'Room 3', model: 'VP-710', name: 'Pump' };

  expect(listConflictingFields(changes, ASSET, latest)).toEqual(['location']);
});
