import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../backend/directories';
import { collectLicences } from '../licences/collectLicences';

const outputPath = path.join(REPOSITORY_DIRECTORY, 'src/lib/about/licenceList.json');
writeFileSync(outputPath, `${JSON.stringify(collectLicences(), null, 2)}\n`);
