import { installXmlHttpRequest } from './installXmlHttpRequest';
import { startEventServer } from './startEventServer';

/** Sends the `askAssistant` requests of `services` to a new event server. */
export async function replaceAssistantFunction(services, respond) {
  const server = await startEventServer(respond);
  services.cloudFunctions.getFunctionUrl = () => server.url;
  installXmlHttpRequest(server.url);
  return server;
}
