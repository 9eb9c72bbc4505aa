// Directories for stand-ins that keep their files in a flat map.
import { uniq } from 'es-toolkit/array';

export function listChildNames(filePaths: Iterable<string>, directoryPath: string): string[] {
  const prefix = `${directoryPath}/`;
  const descendants = [...filePaths].filter((path) => path.startsWith(prefix));
  return uniq(descendants.flatMap((path) => path.slice(prefix.length).split('/', 1)));
}

/** The file at `rootPath`, or all files below it. */
export function listSubtreePaths(filePaths: Iterable<string>, rootPath: string): string[] {
  return [...filePaths].filter((path) => path === rootPath || path.startsWith(`${rootPath}/`));
}
