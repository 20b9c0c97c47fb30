export function createFakeLogger() {
  const loggedErrors: { message: string; error: unknown }[] = [];
  return {
    loggedErrors,
    logError: (message: string, error: unknown) => {
      loggedErrors.push({ message, error });
    },
  };
}
