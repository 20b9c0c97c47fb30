export class TimeoutError extends Error {
  constructor(operationName: string, timeoutMs: number) {
    super(`${operationName} did not complete within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export async function runWithTimeout<Result>(
  operationName: string,
  timeoutMs: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(operationName, timeoutMs)), timeoutMs);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
