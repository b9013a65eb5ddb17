import fc from 'fast-check';

fc.configureGlobal({ seed: 20260510, numRuns: 200 });
