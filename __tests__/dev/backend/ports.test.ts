import { getBackendPorts, SERVICE_NAMES } from '../../../dev/backend/backendAddresses';
import { allocatePorts, assertPortsAvailable } from '../../../dev/backend/ports';

describe('assertPortsAvailable', () => {
  it('names the port and the service when the port is in use', async () => {
    const { smtp } = getBackendPorts();

    await expect(assertPortsAvailable({ smtp })).rejects.toThrow(`Port ${smtp} (smtp) is in use`);
  });
});

describe('allocatePorts', () => {
  it('returns a distinct port for each service', async () => {
    const ports = Object.values(await allocatePorts(SERVICE_NAMES));

    expect(new Set(ports).size).toBe(10);
  });
});
