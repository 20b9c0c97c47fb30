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
  // Only the Firebase CLI uses these. Its own search for free ports races with another backend's.
  hub: 4400,
  logging: 4500,
  firestoreWebSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type BackendPorts = typeof DEVELOPMENT_PORTS;

/** Returns the ports that `npm test` passes in KEELBOOK_BACKEND_PORTS, or the development ports. */
export function getBackendPorts(): BackendPorts {
  const portsJson = process.env.KEELBOOK_BACKEND_PORTS;
  return typeof portsJson === 'string'
    ? (JSON.parse(portsJson) as BackendPorts)
    : DEVELOPMENT_PORTS;
}
