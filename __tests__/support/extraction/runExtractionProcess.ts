// Entry point of a child process. It passes each request on stdin to the extractDocument handler,
// and prints only the extracted categories and the reasons of the refusals.
import { json } from 'node:stream/consumers';

import { extractDocument } from '../../../functions/src/extraction/extractDocument';
import { getAdminFirestore } from '../backend/adminSdk';

async function runExtractionProcess() {
  for (const request of await json(process.stdin)) {
    const outcome = await extractDocument.run({ ...request, rawRequest: {} }).then(
      ({ fields }) => fields.category,
      (error) => error.details.reason,
    );
    process.stdout.write(`${outcome}\n`);
  }
  await getAdminFirestore().terminate();
}

void runExtractionProcess();
