/** Defers `computeResult` to the first call and reuses its result, for constant path data. */
export function memoizeResult<Result>(computeResult: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= computeResult());
}
