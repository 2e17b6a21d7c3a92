import { findBatchProblem } from './payoutBatch';

const payout = { batch: { payoutCount: 2 }, isVoided: false, isOpenDuplicate: false };

it('finds no problem when every payout is present and stands', () => {
  expect(findBatchProblem([payout, payout])).toBeNull();
});

it('reports a voided payout', () => {
  expect(findBatchProblem([payout, { ...payout, isVoided: true }])).toBe('voided');
});

it('reports a payout that has not synced to this device', () => {
  expect(findBatchProblem([payout])).toBe('incomplete');
});

it('reports an undecided duplicate', () => {
  expect(findBatchProblem([payout, { ...payout, isOpenDuplicate: true }])).toBe('duplicate');
});
