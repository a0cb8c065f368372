/** Validates an exported Scripture Burrito: `node scripts/check-burrito.mjs SCHEMA_FOLDER EXPORT.zip`. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { strFromU8, unzipSync } from 'fflate';

const [folder, zip] = process.argv.slice(2);
if (!zip) {
  console.error('Give the folder of the Scripture Burrito schemas, then the exported zip.');
  process.exit(2);
}

const schemas = readdirSync(folder, { recursive: true })
  .filter((name) => name.endsWith('.schema.json'))
  .map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')));
const ajv = addFormats(new Ajv({ schemas, strict: false, allErrors: true, unicodeRegExp: false }));
const files = unzipSync(readFileSync(zip));
if (!files['metadata.json']) {
  console.error('This zip has no metadata.json. Export it with --format burrito.');
  process.exit(1);
}
const metadata = JSON.parse(strFromU8(files['metadata.json']));

const faults = ajv.validate('https://burrito.bible/schema/metadata.schema.json', metadata)
  ? []
  : ajv.errors.map(({ instancePath, message }) => `${instancePath} ${message}`);
for (const [path, { size, checksum }] of Object.entries(metadata.ingredients)) {
  const md5 = files[path] && createHash('md5').update(files[path]).digest('hex');
  if (md5 !== checksum.md5 || files[path].length !== size) faults.push(`${path} is not as the metadata says`);
}
console.log(faults.join('\n') || `Valid, with ${Object.keys(metadata.ingredients).length} ingredients.`);
process.exit(faults.length > 0 ? 1 : 0);
