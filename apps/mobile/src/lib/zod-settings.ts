import { config } from 'zod';

// The content policy forbids compiling code at run time. This must load before any schema does.
config({ jitless: true });
