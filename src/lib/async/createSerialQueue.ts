/** Returns a function that runs operations one at a time, in call order, even after a failure. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
