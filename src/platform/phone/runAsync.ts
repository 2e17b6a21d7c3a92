/** Runs a synchronous operation, and turns its exception into a rejection. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
