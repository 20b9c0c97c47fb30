import { createEmailSignIn } from '../../../src/services/session/createEmailSignIn';

const callFunction = jest.fn();
const signInWithToken = jest.fn();
const services = { cloudFunctions: { callFunction }, authentication: { signInWithToken } };

beforeEach(() => jest.resetAllMocks().useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['requestCode', 'en'],
  ['verifyCode', '123456'],
])('rejects %s after 20 seconds without a response', async (methodName, argument) => {
  callFunction.mockReturnValue(new Promise(() => {}));
  const onError = jest.fn();
  createEmailSignIn(services, 'a@example.test')[methodName](argument).catch(onError);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ name: 'TimeoutError' }));
});

it('retries a failed token exchange without resending the single-use code', async () => {
  callFunction.mockResolvedValue({ customToken: 'token' });
  signInWithToken.mockRejectedValueOnce(new Error('Offline')).mockResolvedValue('user-1');
  const emailSignIn = createEmailSignIn(services, 'a@example.test');
  await expect(emailSignIn.verifyCode('123456')).rejects.toThrow('Offline');

  expect(await emailSignIn.verifyCode('123456')).toBe('user-1');
  expect(callFunction).toHaveBeenCalledTimes(1);
});
