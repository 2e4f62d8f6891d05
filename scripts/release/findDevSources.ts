import path from 'node:path';

const DEV_DIRECTORIES = ['dev', 'test'];
const TEST_FILE_PATTERN = /\.test\.tsx?$/;

/** Returns the source map's `sources` that a release must not contain. */
export function findDevSources(
  sources: string[],
  projectRoot: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectRoot, path.resolve(projectRoot, source)),
    )
    .filter(source => {
      const [topDirectory = ''] = source.split(path.sep);
      return (
        DEV_DIRECTORIES.includes(topDirectory) || TEST_FILE_PATTERN.test(source)
      );
    });
}
