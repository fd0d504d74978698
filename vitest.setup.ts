import fc from 'fast-check';

// Every run checks the same cases. Set PROPERTY_SEED to an integer to check others.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
