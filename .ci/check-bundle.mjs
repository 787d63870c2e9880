// Checks the output of `expo export --source-maps` for one platform.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const MAX_BYTECODE_MB = 6;
const NOT_SHIPPED = /^\/?(dev|test|e2e|bench)\//;

const [platform, folder] = process.argv.slice(2);
const readJson = (path) => JSON.parse(readFileSync(join(folder, path), "utf8"));

const { bundle } = readJson("metadata.json").fileMetadata[platform];
assert.match(bundle, /\.hbc$/, "The bundle isn't Hermes bytecode");

const { sources } = readJson(`${bundle}.map`);
assert.ok(sources.includes("/src/services/store.ts"), "The phone's services aren't in the bundle");
const strays = sources.filter((source) => NOT_SHIPPED.test(source));
assert.equal(strays.length, 0, `The ${platform} bundle holds ${strays.join(", ")}`);

// A second Metro, started during the export, empties the styles without any error.
const bytecode = readFileSync(join(folder, bundle));
assert.ok(bytecode.includes("--scrim"), "The theme's compiled styles aren't in the bundle");

const megabytes = bytecode.length / 1e6;
console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode from ${sources.length} files`);
assert.ok(megabytes < MAX_BYTECODE_MB, `The bytecode must stay under ${MAX_BYTECODE_MB} MB`);
