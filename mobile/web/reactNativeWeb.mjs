import react from '@vitejs/plugin-react';
import removeFlowTypes from 'flow-remove-types';
import { transformWithOxc } from 'vite';
import { webFonts } from './fonts.mjs';

const extensions = ['.web.js', '.js', '.mjs', '.json'];

const SHIPS_FLOW = /node_modules\/react-native-confetti-cannon\//;
const SHIPS_JSX = /node_modules\/(react-native-(confetti-cannon|qrcode-svg|view-shot))\//;
const OURS = /\/(mobile|dev\/app)\/(?!node_modules\/)/;

/** React Native writes JSX, and sometimes Flow, in `.js` files. */
const jsxInJs = isDevelopment => ({
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: [OURS, SHIPS_JSX] } },
    handler(code, id) {
      const [file] = id.split('?');
      if (!file.endsWith('.js')) return null;
      const source = SHIPS_FLOW.test(file)
        ? removeFlowTypes(code, { all: true, ignoreUninitializedFields: true }).toString()
        : code;
      return transformWithOxc(source, file, { lang: 'jsx', jsx: { runtime: 'automatic', development: isDevelopment } });
    },
  },
});

/** What Vite needs to run the React Native code in a browser. */
export const reactNativeWeb = mode => ({
  publicDir: `${import.meta.dirname}/public`,
  plugins: [jsxInJs(mode === 'development'), react(), webFonts()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Without `jsnext:main`, which would give Moment's locales a second copy of Moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    exclude: ['react-native-confetti-cannon'],
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions } },
  },
});
