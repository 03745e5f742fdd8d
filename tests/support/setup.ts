import * as fc from 'fast-check';

fc.configureGlobal({ seed: 584283, numRuns: 300 });
