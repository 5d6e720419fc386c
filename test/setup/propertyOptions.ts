const DEFAULT_RUN_COUNT = 100;
const DEFAULT_SEED = 400;

/** The second argument of `fc.assert`. The default seed is fixed, so that CI is reproducible. */
export const propertyOptions = {
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? DEFAULT_RUN_COUNT),
  seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
};
