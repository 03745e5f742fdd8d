import * as z from 'zod/mini';
import { REPLY_BYTE_LIMIT } from '../../constants/limits';
import type { Endpoint } from '../../types/records';
import type { LanguageModel } from './languageModel';

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

/** Reads a body, and hangs up as soon as it passes the limit. */
async function cappedText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let [text, size] = ['', 0];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    size += chunk.value.length;
    if (size > REPLY_BYTE_LIMIT) {
      await reader.cancel();
      throw new Error('The reply is too large.');
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/** A chat-completions server of the user's choosing. */
export const remoteModel =
  ({ address, model, key }: Endpoint): LanguageModel =>
  async ({ instructions, message }, signal) => {
    // On a phone this is Expo's fetch, which can stream a body and refuse a redirect.
    const response = await fetch(address, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(key && { Authorization: `Bearer ${key}` }),
      },
      body: JSON.stringify({
        ...(model && { model }),
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: message },
        ],
        stream: false,
      }),
      // A redirect would carry the chart to an address that the user did not agree to.
      redirect: 'error',
      credentials: 'omit',
      signal,
    });
    if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}.`);
    const { choices } = completionSchema.parse(JSON.parse(await cappedText(response.body)));
    return choices[0]?.message.content ?? '';
  };
