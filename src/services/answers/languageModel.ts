import type { Prompt } from '../../helpers/ask/aiExchange';
import type { AiStatus } from '../../types/records';

export type LanguageModel = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

export interface SystemAi {
  status(): Promise<AiStatus>;
  readonly model: LanguageModel;
}
