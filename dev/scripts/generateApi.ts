/** Writes server/openapi.json and src/api/generated/. With --check, fails if they are stale. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../stack/paths';

const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`.\n';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'maxItems',
  'minimum',
  'exclusiveMinimum',
  'maximum',
];

interface JsonSchema {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

function mapNonEmpty(
  schemas: Record<string, JsonSchema>,
  convert: (schema: JsonSchema) => object,
): object {
  const entries = Object.entries(schemas).map(
    ([name, schema]) => [name, convert(schema)] as const,
  );
  return Object.fromEntries(
    entries.filter(([, value]) => Object.keys(value).length > 0),
  );
}

function pickLimits(field: JsonSchema): object {
  return Object.fromEntries(
    Object.entries({ ...field, ...field.anyOf?.[0] }).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    ),
  );
}

async function generateApi(): Promise<void> {
  const openapiJson = execFileSync(PYTHON_PATH, ['-m', 'curbnote', 'openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const limits = mapNonEmpty(
    JSON.parse(openapiJson).components.schemas,
    schema => mapNonEmpty(schema.properties ?? {}, pickLimits),
  );
  const contentsByPath = {
    'server/openapi.json': openapiJson,
    'src/api/generated/schema.ts':
      HEADER +
      astToString(await openapiTS(openapiJson, { defaultNonNullable: false })),
    'src/api/generated/limits.ts': `${HEADER}export const LIMITS = ${JSON.stringify(
      limits,
      null,
      2,
    )} as const;\n`,
  };
  for (const [path, content] of Object.entries(contentsByPath)) {
    if (!process.argv.includes('--check')) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale: run npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

generateApi();
