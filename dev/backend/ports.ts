import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

import { LOOPBACK_HOST } from './backendAddresses';

async function bindPort(port: number): Promise<Server> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

async function closeServer(server: Server): Promise<void> {
  await once(server.close(), 'close');
}

export async function assertPortsAvailable(portsByService: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    try {
      await closeServer(await bindPort(port));
    } catch (cause) {
      throw new Error(
        `Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`,
        { cause },
      );
    }
  }
}

/** Returns a distinct ephemeral port for each of `serviceNames`. */
export async function allocatePorts<Name extends string>(serviceNames: readonly Name[]) {
  const ports = {} as Record<Name, number>;
  const servers: Server[] = [];
  for (const serviceName of serviceNames) {
    const server = await bindPort(0);
    servers.push(server);
    ports[serviceName] = (server.address() as AddressInfo).port;
  }
  await Promise.all(servers.map(closeServer));
  return ports;
}
