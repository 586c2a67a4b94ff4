import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {transformAsync} from '@babel/core';
import {transform as svgToJsx} from '@svgr/core';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc, type Plugin} from 'vite';
import {buildMapPage} from './scripts/mapPage';

// React Native libraries keep their browser code in ".web" files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.mjs',
  '.js',
  '.json',
];

// react-native-picker-select ships JSX in ".js" files.
const moduleTypes = {'.js': 'jsx'} as const;

const ANIMATED_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)\//;
const MENTIONS_WORKLETS =
  /worklet|react-native-reanimated|useAnimated|useDerivedValue/;

/** What react-native-svg-transformer does for Metro. */
const svgComponents = (): Plugin => ({
  name: 'svg-components',
  enforce: 'pre',
  load: {
    filter: {id: /\.svg$/},
    async handler(path) {
      const jsx = await svgToJsx(await readFile(path, 'utf8'), {
        native: true,
        plugins: ['@svgr/plugin-jsx'],
      });
      return (await transformWithOxc(jsx, path, {lang: 'jsx'})).code;
    },
  },
});

/** Reanimated needs its Babel plugin on the app and on the libraries alike. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {id: /\.[jt]sx?$/, code: MENTIONS_WORKLETS},
    async handler(source, path) {
      if (path.includes('node_modules') && !ANIMATED_LIBRARY.test(path)) {
        return;
      }
      const result = await transformAsync(source, {
        filename: path,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
});

/** Rebuilds the map page when its source changes, which Vite then reloads. */
const freshMapPage = (): Plugin => ({
  name: 'fresh-map-page',
  buildStart: buildMapPage,
  configureServer({watcher}) {
    watcher.add(resolve('map-page')).on('change', path => {
      if (path.startsWith(resolve('map-page'))) {
        // esbuild has printed what is wrong.
        buildMapPage().catch(() => {});
      }
    });
  },
});

export default defineConfig(({mode}) => ({
  root: 'dev',
  plugins: [freshMapPage(), svgComponents(), react(), worklets()],
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [worklets()],
      resolve: {extensions},
      moduleTypes,
    },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {moduleTypes},
  },
  server: {host: '127.0.0.1'},
}));
