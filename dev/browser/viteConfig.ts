import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

import { serverFaults } from './serverFaults';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Some React Native libraries ship JSX in .js files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Metro runs this Babel plugin on the phone; without it, our own worklets never update. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    if (
      id.includes('node_modules') ||
      !/\.tsx?$/.test(id) ||
      !code.includes('react-native-reanimated')
    )
      return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

/** The app in a browser. `apiUrl` is null when there is no server behind it. */
export function previewConfig(
  apiUrl: string | null,
  mode: 'development' | 'production' = 'development'
): InlineConfig {
  return {
    configFile: false,
    root: import.meta.dirname,
    mode,
    plugins: [react(), worklets, serverFaults(apiUrl === null)],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: { rolldownOptions: { moduleTypes }, reportCompressedSize: false },
    server: {
      host: '127.0.0.1',
      proxy: apiUrl
        ? { '^/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) } }
        : {},
    },
  };
}
