import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from '../../mobile/web/reactNativeWeb.mjs';

export default defineConfig(({ mode }) => mergeConfig(reactNativeWeb(mode), { root: import.meta.dirname }));
