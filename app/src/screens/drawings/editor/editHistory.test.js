import { expect, test } from 'vitest';
import { EMPTY_HISTORY, recordEdit, stepHistory } from './editHistory';

function recordEdits(edits) {
  return edits.reduce(
    (history, [replaced, fieldPath, timeMs]) => recordEdit(history, replaced, { fieldPath, timeMs }),
    EMPTY_HISTORY,
  );
}

test('quick edits to one field are one undo step', () => {
  expect(
    recordEdits([
      [8, 'length', 0],
      [1, 'length', 200],
      [12, 'length', 400],
    ]).past,
  ).toEqual([8]);
});

test.each([
  ['after a pause', 'length', 'length', 5000],
  ['to different fields', 'length', 'width', 200],
  ['without a field', null, null, 200],
])('edits %s are separate undo steps', (_name, firstPath, secondPath, timeMs) => {
  expect(
    recordEdits([
      [1, firstPath, 0],
      [2, secondPath, timeMs],
    ]).past,
  ).toEqual([1, 2]);
});

test('redo returns the value that undo left', () => {
  const undone = stepHistory(recordEdits([['before', 'length', 0]]), 'after', 'past');
  expect([undone.value, stepHistory(undone.history, undone.value, 'future').value]).toEqual(['before', 'after']);
});

test('an edit after undo discards the redo steps', () => {
  const undone = stepHistory(recordEdits([['before', 'length', 0]]), 'after', 'past');
  const history = recordEdit(undone.history, undone.value, { fieldPath: 'length', timeMs: 100 });
  expect(history).toMatchObject({ past: ['before'], future: [] });
});
