import fc from 'fast-check';
import { expect, it } from 'vitest';
import { inLaneOrder, reorderDrafts } from './laneOrder';

it('puts a row where it was asked and leaves the others in order, also among rows made at one instant', () => {
  const moves = fc.array(fc.tuple(fc.nat(), fc.option(fc.nat())), { maxLength: 80 });
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 2, maxLength: 6 }), moves, (ages, steps) => {
      let rows = ages.map((age, index) => ({ id: `r${index}`, createdAt: 1.8e12 + age, position: undefined }));
      for (const [which, after] of steps) {
        const ordered = inLaneOrder(rows);
        const { id } = ordered[which % rows.length];
        const expected = ordered.map((row) => row.id).filter((each) => each !== id);
        const index = after === null ? -1 : after % expected.length;
        const drafts = reorderDrafts('company', ordered, id, expected[index] ?? null);
        expected.splice(index + 1, 0, id);
        rows = rows.map((row) => ({ ...row, ...drafts.find(({ targetId }) => targetId === row.id)?.set }));
        expect(inLaneOrder(rows).map((row) => row.id)).toEqual(expected);
      }
    }),
    { seed: 7 },
  );
});

it('changes one row where there is room, and none for a row that stays', () => {
  const rows = ['a', 'b', 'c'].map((id, index) => ({ id, createdAt: 10 * index }));
  expect(reorderDrafts('location', rows, 'c', 'a')).toEqual([
    { kind: 'location', targetId: 'c', set: { position: 5 } },
  ]);
  expect(reorderDrafts('location', rows, 'b', 'a')).toEqual([]);
});
