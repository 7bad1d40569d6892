import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the path of a file inside an installed npm package. The package's code is never loaded. */
export function getPackagePath(packageName: string, relativePath: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', packageName, relativePath);
}
