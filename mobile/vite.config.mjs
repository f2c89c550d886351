import { constants } from 'node:zlib';
import { defineConfig, mergeConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { reactNativeWeb } from './web/reactNativeWeb.mjs';

const installable = VitePWA({
  registerType: 'prompt',
  injectRegister: false,
  manifest: {
    name: 'Pinnie',
    short_name: 'Pinnie',
    description: 'Intramural leagues, fitness classes and clubs at your college.',
    theme_color: '#000000',
    background_color: '#000000',
    icons: [192, 512].map(size => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
  },
  workbox: {
    globPatterns: ['**/*.{js,css,html,woff2,svg}'],
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    maximumFileSizeToCacheInBytes: 4_000_000,
    importScripts: ['notifications.js'],
  },
});

const brotli = defineAlgorithm('brotliCompress', { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } });

export default defineConfig(({ mode }) =>
  mergeConfig(reactNativeWeb(mode), {
    root: import.meta.dirname,
    plugins: [installable, compression({ algorithms: ['gzip', brotli], threshold: 1024 })],
    build: { chunkSizeWarningLimit: 2500, reportCompressedSize: false, assetsInlineLimit: 0 },
  }),
);
