import {spawnSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {transformAsync} from '@babel/core';
import {transform as svgToJsx} from '@svgr/core';
import react from '@vitejs/plugin-react';
import {defineConfig, transformWithOxc, type Plugin} from 'vite';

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

const MAP_PAGE_SOURCES = ['map-page', 'geo', 'models'].map(name =>
  resolve(name),
);

const buildMapPage = () =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/generateMapPage.ts'],
    {stdio: 'inherit'},
  );

/** Rebuilds the map page when its source changes, which Vite then reloads. */
const freshMapPage = (): Plugin => ({
  name: 'fresh-map-page',
  buildStart() {
    if (buildMapPage().status !== 0) {
      this.error('The map page does not build');
    }
  },
  configureServer({watcher}) {
    watcher.add(MAP_PAGE_SOURCES).on('change', path => {
      if (MAP_PAGE_SOURCES.some(folder => path.startsWith(folder))) {
        buildMapPage();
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
