import {globSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

const CONTRACT = path.join(import.meta.dirname, '../../../../contract');

export interface ContractExport {
  /** The capability's folder. */
  area: string;
  name: string;
  value: unknown;
}

/** All that the contract exports, so that the OpenAPI document can call things what the code does. */
export async function contractExports(): Promise<ContractExport[]> {
  const files = globSync('*/**/*.{ts,js}', {
    cwd: CONTRACT,
    exclude: ['demo', '**/*.{test,d}.ts'],
  });
  const modules = files.sort().map(async file => {
    const [area = ''] = file.split(path.sep);
    const exported = (await import(pathToFileURL(path.join(CONTRACT, file)).href)) as object;
    return Object.entries(exported).map(([name, value]) => ({area, name, value: value as unknown}));
  });
  return (await Promise.all(modules)).flat();
}
