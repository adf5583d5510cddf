// Generates the app's RTK Query endpoints and input limits from server/openapi.yaml.
import { readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/openapi.yaml';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems', 'x-message'];

type Schemas = Record<string, { properties?: Record<string, Record<string, unknown>> }>;

function pickLimits(property: Record<string, unknown>) {
  const entries = Object.entries(property).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  return Object.fromEntries(entries.map(([keyword, value]) => [keyword.replace('x-', ''), value]));
}

function collectLimits(schemas: Schemas) {
  const limits: Record<string, Record<string, object>> = {};
  for (const [schemaName, schema] of Object.entries(schemas)) {
    for (const [propertyName, property] of Object.entries(schema.properties ?? {})) {
      const propertyLimits = pickLimits(property);
      if (Object.keys(propertyLimits).length === 0) continue;
      limits[schemaName] = { ...limits[schemaName], [propertyName]: propertyLimits };
    }
  }
  return limits;
}

async function generateApi() {
  await generateEndpoints({
    schemaFile: CONTRACT_PATH,
    apiFile: './services/api/base.ts',
    apiImport: 'baseApi',
    outputFile: 'services/api/generated.ts',
    exportName: 'api',
    encodePathParams: true,
    useUnknown: true,
  });
  const contract = parse(readFileSync(CONTRACT_PATH, 'utf8')) as {
    components: { schemas: Schemas };
  };
  const limits = JSON.stringify(collectLimits(contract.components.schemas), null, 2);
  writeFileSync(
    'services/api/limits.generated.ts',
    `// Generated from ${CONTRACT_PATH} by \`npm run generate\`.\nexport const LIMITS = ${limits} as const;\n`,
  );
}

void generateApi();
