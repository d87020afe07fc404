import { Piscina } from 'piscina';

/** Runs a module's default export on one other thread, which gives its memory back after `idleTimeout` without work. */
export const threadFor = (url, idleTimeout) =>
  new Piscina({
    filename: url.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    resourceLimits: { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 16 },
  });
