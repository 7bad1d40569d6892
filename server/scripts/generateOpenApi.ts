import { writeFileSync } from 'node:fs';
import { OPENAPI_FILE, renderOpenApiDocument } from './openApiDocument.ts';

writeFileSync(OPENAPI_FILE, renderOpenApiDocument());
