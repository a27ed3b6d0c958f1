import * as z from 'zod';

// The content security policy forbids `new Function`, which Zod would otherwise try when a schema is first built.
z.config({ jitless: true });
