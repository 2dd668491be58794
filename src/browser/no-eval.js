import { config } from 'zod';

// Zod would compile its schemas with `new Function`, which the content security policy forbids. Import this before any schema.
config({ jitless: true });
