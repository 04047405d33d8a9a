import path from 'node:path';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map((name) => `.web${name}`), ...EXTENSIONS, '.json'];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this transform, Reanimated's animations silently do nothing. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: `${PROJECT_DIRECTORY}/src/**`, code: 'react-native-reanimated' },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** A phone has no same-origin policy, so the services send no CORS headers. */
function createProxy(prefix: string, target: string | undefined): Record<string, ProxyOptions> {
  return { [`${prefix}/`]: { target, ws: true, rewrite: (url) => url.slice(prefix.length) } };
}

export default defineConfig(({ mode }) => ({
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  plugins: [transformWorklets()],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: WEB_FIRST_EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  css: {
    postcss: { plugins: [tailwindcss(path.join(PROJECT_DIRECTORY, 'tailwind.config.js'))] },
  },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: { resolve: { extensions: WEB_FIRST_EXTENSIONS }, moduleTypes: MODULE_TYPES },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map((name) => path.join(import.meta.dirname, name)),
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      ...createProxy('/api', process.env.API_URL),
      ...createProxy('/bank', process.env.BANK_URL),
    },
  },
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
}));
