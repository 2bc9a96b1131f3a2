// Compiles for Jest. Babel took over a minute for the app and its libraries, in each worker, so it
// gets only what needs it: React Native's Flow, and the code that the React Compiler memoises.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const NEEDS_BABEL =
  /\/node_modules\/@?react-native\/|(?<!node_modules.*)\/src\/(app|components|hooks|stores|theme)\//;
const settings = [__filename, '../package-lock.json', '../babel.config.js'].map((file) =>
  readFileSync(require.resolve(file), 'utf8')
);

function withBabel(source, filename, platform) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    engine: 'hermes',
    platform,
    supportsReactCompiler: true,
  };
  return require('@babel/core').transformSync(source, { filename, caller, sourceMaps: true });
}

function withSucrase(source, filePath, platform) {
  const syntax = { '.ts': ['typescript'], tsx: ['typescript', 'jsx'] }[filePath.slice(-3)];
  return require('sucrase').transform(source.replaceAll('process.env.EXPO_OS', `'${platform}'`), {
    filePath,
    transforms: [...(syntax ?? ['jsx']), 'imports', 'jest'],
    disableESTransforms: true,
    jsxRuntime: 'automatic',
    production: true,
  });
}

module.exports = {
  getCacheKey: (source, path, { transformerConfig: { platform } }) =>
    createHash('sha1')
      .update([...settings, platform, path, source].join('\0'))
      .digest('hex'),
  process(source, path, { transformerConfig: { platform } }) {
    const compile = NEEDS_BABEL.test(path.replaceAll('\\', '/')) ? withBabel : withSucrase;
    return compile(source, path, platform);
  },
};
