const { transformSync } = require('esbuild');

/** Metro's minifier. It gives no source map, since the web build has none. */
module.exports = ({ code }) => ({ code: transformSync(code, { minify: true }).code.trimEnd() });
