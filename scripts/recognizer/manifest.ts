import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export interface Sample {
  imagePath: string;
  /** 0 for a frame with no creature. */
  creatureId: number;
  domain: string;
}

const rowsSchema = z
  .array(z.object({ path: z.string().min(1), creature_id: z.string().regex(/^\d+$/), domain: z.string().min(1) }))
  .min(1);

/** Reads a CSV file with the columns `path,creature_id,domain`, whose paths are relative to the file. */
export function readManifest(manifestPath: string): Sample[] {
  const rows = rowsSchema.safeParse(
    parse(readFileSync(manifestPath), { columns: true, bom: true, skip_empty_lines: true }),
  );
  if (!rows.success) {
    const firstIssue = z.prettifyError({ issues: rows.error.issues.slice(0, 1) });
    throw new Error(`${manifestPath} needs rows with the columns path,creature_id,domain\n${firstIssue}`);
  }
  return rows.data.map((row) => ({
    imagePath: resolve(dirname(manifestPath), row.path),
    creatureId: Number(row.creature_id),
    domain: row.domain,
  }));
}
