import type { SystemAi } from './languageModel';

/** Only iOS offers a system model. */
export const systemAi: SystemAi | undefined = undefined;
