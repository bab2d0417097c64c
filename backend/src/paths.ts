import { fileURLToPath } from 'node:url';

// This file sits one folder below backend/, both as source and once bundled into dist/.
const inBackend = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const migrationsDir = inBackend('migrations');
export const webAppDir = inBackend('../apps/mobile/dist');
export const builtFile = (name: string): string => inBackend(`dist/${name}`);
