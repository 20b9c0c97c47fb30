// Entry point of a child process. It passes the request on stdin to the extractDocument handler,
// and prints only the extracted category or the reason of the refusal.
import { json } from 'node:stream/consumers';

import { extractDocument } from '../../../functions/src/extraction/extractDocument';
import { getAdminFirestore } from '../backend/adminSdk';

async function runExtractionProcess() {
  const outcome = await extractDocument
    .run({ ...(await json(process.stdin)), rawRequest: {} })
    .then(
      ({ fields }) => fields.category,
      (error) => error.details.reason,
    );
  process.stdout.write(outcome);
  await getAdminFirestore().terminate();
}

void runExtractionProcess();
