/** The scripted outcomes of a fake's next calls, first in, first out. */
export function createResultQueue<Result>() {
  const producers: (() => Result)[] = [];
  return {
    enqueueResult: (result: Result) => {
      producers.push(() => result);
    },
    enqueueError: (error: Error) => {
      producers.push(() => {
        throw error;
      });
    },
    /** Returns `undefined` when the queue is empty, and throws an enqueued error. */
    dequeueResult: () => producers.shift()?.(),
  };
}
