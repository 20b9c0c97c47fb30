/** Like `Promise.all`, but rejects only after every promise has settled, so none is left running. */
export async function waitForAll<Promises extends readonly Promise<unknown>[] | []>(
  promises: Promises,
) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
