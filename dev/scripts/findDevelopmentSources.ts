// Metro's source paths start with `/` and esbuild's with `../`; both then continue from the root.
const ROOT_PREFIX_PATTERN = /^(\/|(\.\.\/)+)/;

/** Returns the entries of a source map's `sources` that are in dev/. */
export function findDevelopmentSources(sources: string[]): string[] {
  const sourcePaths = sources.map((source) => source.replace(ROOT_PREFIX_PATTERN, ''));
  // Every bundle includes src/lib. Without this check, a new path format would match nothing.
  if (!sourcePaths.some((sourcePath) => sourcePath.startsWith('src/lib/'))) {
    throw new Error('The source map has no path that starts with src/lib/');
  }
  return sourcePaths.filter((sourcePath) => sourcePath.startsWith('dev/'));
}
