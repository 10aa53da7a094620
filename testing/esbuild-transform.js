const { transformSync } = require('esbuild');

// Jest 29 cannot load ES modules, and many dependencies ship nothing else.
module.exports = {
  process(source, file) {
    const loader = file.endsWith('.ts') ? 'ts' : 'js';
    if (loader === 'js' && !/^\s*(import|export)\b|\bexport\s*\{/m.test(source))
      return { code: source };
    const supported = { 'dynamic-import': false };
    return transformSync(source, {
      loader,
      format: 'cjs',
      sourcemap: true,
      sourcefile: file,
      supported,
    });
  },
};
