import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const server = { target: 'http://127.0.0.1:3000', ws: true };

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  server: { proxy: { '/ops': server, '/sandbox': server, '/v1': server } },
});
