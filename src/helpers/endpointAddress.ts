const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function parsed(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** The chat-completions address that a typed one stands for, or why it cannot be used. */
export function readEndpointAddress(text: string): { address?: string; problem?: string } {
  const typed = text.trim();
  const url = /\s/.test(typed)
    ? undefined
    : parsed(typed.includes('://') ? typed : `https://${typed}`);
  if (!url) return { problem: 'Enter the address of your server, starting with https://.' };
  if (url.protocol !== 'https:' && !(url.protocol === 'http:' && LOOPBACK.includes(url.hostname))) {
    return { problem: 'Use https. Plain http works only for this device (localhost).' };
  }
  if (url.username || url.password)
    return { problem: 'Put the key in the Key field, not in the address.' };

  const path = url.pathname.replace(/\/+$/, '') || '/v1';
  const full = /\/v\d+$/.test(path) ? `${path}/chat/completions` : path;
  return { address: `${url.protocol}//${url.host}${full}${url.search}` };
}
