import { configureGlobal } from 'fast-check';
import { afterEach } from 'vitest';
import { closeTestConnections } from './test-connection';

configureGlobal({ seed: 20270512 });

afterEach(closeTestConnections);
