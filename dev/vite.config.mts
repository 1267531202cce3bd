import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';
import svgr from 'vite-plugin-svgr';

const { API_PORT = '8000', PREVIEW_PORT = '5173', TOOLS_PORT = '8025' } = process.env;

// Libraries publish their browser implementations as `.web` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated's hooks find their dependencies through the worklets Babel plugin. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.tsx?$/, code: /react-native-(reanimated|worklets)/ },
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

function createProxy(prefix: string, port: string): Record<string, ProxyOptions> {
  return {
    [`${prefix}/`]: {
      target: `http://127.0.0.1:${port}`,
      rewrite: path => path.slice(prefix.length),
      ws: true,
    },
  };
}

export default defineConfig(({ mode }) => ({
  cacheDir: '../node_modules/.vite',
  clearScreen: false,
  plugins: [svgr({ include: '**/*.svg', svgrOptions: { native: true } }), createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The dependency scan does not see the imports of compiled SVG files.
    include: ['react/jsx-runtime', 'react-native-svg'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    // The build serves the end-to-end tests, where readable stack traces matter and size does not.
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: ['index.html', 'phone.html'], moduleTypes: { '.js': 'jsx' } },
  },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: { ...createProxy('/api', API_PORT), ...createProxy('/tools', TOOLS_PORT) },
  },
  preview: { port: Number(PREVIEW_PORT) },
}));
