/** The `demo-` prefix makes the Firebase CLI run without an account or a cloud project. */
export const PROJECT_ID = 'demo-keelbook';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEVELOPMENT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  /** The HTTP API of the SMTP sink. */
  inbox: 2580,
};

export type BackendPorts = typeof DEVELOPMENT_PORTS;

/** Only the Firebase CLI connects to these services. */
const CLI_SERVICE_NAMES = ['hub', 'logging', 'firestoreWebSocket', 'eventarc', 'tasks'] as const;

export type CliPorts = Record<(typeof CLI_SERVICE_NAMES)[number], number>;

export const SERVICE_NAMES = [
  ...(Object.keys(DEVELOPMENT_PORTS) as (keyof BackendPorts)[]),
  ...CLI_SERVICE_NAMES,
];

/** Returns the ports that `npm test` passes in KEELBOOK_BACKEND_PORTS, or the development ports. */
export function getBackendPorts(): BackendPorts {
  const portsJson = process.env.KEELBOOK_BACKEND_PORTS;
  return typeof portsJson === 'string'
    ? (JSON.parse(portsJson) as BackendPorts)
    : DEVELOPMENT_PORTS;
}
