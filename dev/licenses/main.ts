// `npm run licenses`: regenerates the list that the Licences screen shows.

import { writeFileSync } from 'node:fs';

import { collectLicenses, LICENSES_PATH } from './collectLicenses';

const licenses = collectLicenses();
writeFileSync(LICENSES_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.notices.length} notices to ${LICENSES_PATH}`);
