import { writeFileSync } from 'node:fs';
import tzdata from 'tzdata';

const OUTPUT_PATH = 'src/controller/config/timeZoneNames.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.keys(tzdata.zones).sort(), null, 2)}\n`);
