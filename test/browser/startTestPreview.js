import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import * as esbuild from 'esbuild';

const REANIMATED_IMPORT = /(from |require\()['"]react-native-reanimated['"]/; // from 'react-native-reanimated'
const JAVASCRIPT_PATH = /\.js$/; // src/App.js
const NODE_MODULE_NAME = /^node:/; // node:async_hooks

/** Reanimated finds the dependencies of a hook through its Babel plugin. */
function compileWorklets(build) {
  build.onLoad({ filter: JAVASCRIPT_PATH }, async ({ path: filename }) => {
    const source = await readFile(filename, 'utf8');
    if (!REANIMATED_IMPORT.test(source)) return null;
    const { code } = await transformAsync(source, {
      filename,
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }]],
    });
    return { contents: code, loader: 'jsx' };
  });
}

/** expo-font imports a Node module that only server rendering uses. */
function omitNodeModules(build) {
  build.onResolve({ filter: NODE_MODULE_NAME }, (request) => ({ path: request.path, namespace: 'node' }));
  build.onLoad({ filter: NODE_MODULE_NAME, namespace: 'node' }, () => ({ contents: 'module.exports = {};' }));
}

/** Makes a production build. The options repeat what Expo's Metro configuration does for the web. */
function bundlePreview(outputDirectory, relayUrl) {
  return esbuild.build({
    entryPoints: [path.join(import.meta.dirname, '../../dev/index.js')],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    splitting: true,
    format: 'esm',
    jsx: 'automatic',
    publicPath: '/',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
    loader: { '.js': 'jsx', '.jpg': 'file', '.pdf': 'file', '.png': 'file', '.ttf': 'file' },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': JSON.stringify({ NODE_ENV: 'production', EXPO_OS: 'web', EXPO_PUBLIC_RELAY_URL: relayUrl }),
    },
    plugins: [
      { name: 'worklets', setup: compileWorklets },
      { name: 'node-modules', setup: omitNodeModules },
    ],
  });
}

/** As startPreview, but bundles with esbuild, because Metro's first build takes minutes on a busy core. */
export async function startTestPreview({ port, relayUrl }) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sholo-ana-preview-'));
  await bundlePreview(outputDirectory, relayUrl);
  await copyFile(path.join(import.meta.dirname, 'index.html'), path.join(outputDirectory, 'index.html'));

  const server = await esbuild.context({});
  await server.serve({ host: '127.0.0.1', port, servedir: outputDirectory });

  async function stopPreview() {
    await server.dispose();
    await rm(outputDirectory, { recursive: true });
  }

  return { url: `http://127.0.0.1:${port}`, stopPreview };
}
