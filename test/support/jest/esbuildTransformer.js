const { transformSync } = require('esbuild');

/** Compiles server and tooling code with the compiler that also builds it. */
module.exports = {
  process(source, filename) {
    return transformSync(source, {
      loader: filename.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      // Jest's module system loads only through require().
      supported: { 'dynamic-import': false },
      sourcefile: filename,
      sourcemap: 'both',
    });
  },
};
