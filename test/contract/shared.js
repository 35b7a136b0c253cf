import { TOOL_TIMEOUT_MS } from '~/tools/run';

export const LIMITS = { timeoutMs: TOOL_TIMEOUT_MS };

export const random = { bytes: count => crypto.getRandomValues(new Uint8Array(count)) };

/**
 * @param {string} name What Sotto assumes, as a sentence.
 * @param {(transport: import('~/services/transport').Transport) => Promise<void>} verify Rejects if it does not hold. The
 *     transport must be able to dial an https request by address.
 */
export const assumption = (name, verify) => ({ name, verify });
