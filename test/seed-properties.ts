import { configureGlobal } from 'fast-check';

// A fixed seed keeps every run the same. `SEED=7 npm run test:logic` explores other cases.
configureGlobal({ seed: Number(process.env.SEED ?? 20270108) });
