import { defineConfig } from 'vite';

export default defineConfig({
  root: 'page',
  base: '/sandbox/',
  build: { outDir: '../dist', emptyOutDir: true, chunkSizeWarningLimit: 800 },
  // React Query's "use client" lines would each bring a warning.
  logLevel: 'error',
});
