import { vi } from 'vitest';

// Test files that share a process load the libraries once. Each still gets its own copy of the project's modules.
vi.resetModules();
