import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

export interface Sample {
  imagePath: string;
  /** 0 for a frame with no creature. */
  creatureId: number;
  domain: string;
}

const textSchema = v.pipe(v.string(), v.nonEmpty());
const rowSchema = v.object({ path: textSchema, creature_id: v.pipe(v.string(), v.digits()), domain: textSchema });

/** Reads a CSV file with the columns `path,creature_id,domain`, whose paths are relative to the file. */
export function readManifest(manifestPath: string): Sample[] {
  const records: unknown = parse(readFileSync(manifestPath), { columns: true, bom: true, skip_empty_lines: true });
  const rows = v.safeParse(v.pipe(v.array(rowSchema), v.nonEmpty()), records, { abortEarly: true });
  if (!rows.success) {
    throw new Error(`${manifestPath} needs rows with the columns path,creature_id,domain\n${v.summarize(rows.issues)}`);
  }
  return rows.output.map((row) => ({
    imagePath: resolve(dirname(manifestPath), row.path),
    creatureId: Number(row.creature_id),
    domain: row.domain,
  }));
}
