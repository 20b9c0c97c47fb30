import { runNodeProcess } from '../../../dev/scripts/runNodeProcess';

describe('runNodeProcess', () => {
  it('resolves to the exit code of the process', async () => {
    expect(await runNodeProcess(['--eval', 'process.exit(3)'], {})).toBe(3);
  });

  it('resolves to 1 when a signal terminates the process', async () => {
    expect(await runNodeProcess(['--eval', 'process.kill(process.pid, "SIGKILL")'], {})).toBe(1);
  });
});
