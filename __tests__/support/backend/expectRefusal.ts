/** Accepts an `HttpsError` or the client SDK's error, which prefixes `code` with `functions/`. */
export async function expectRefusal(responsePromise, code, reason) {
  await expect(responsePromise).rejects.toMatchObject({
    code: expect.stringContaining(code),
    details: { reason },
  });
}
