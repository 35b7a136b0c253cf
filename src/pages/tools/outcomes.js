import { CHECK_OUTCOMES } from '~/components/OutcomeRow';

const { pass, warn, fail } = CHECK_OUTCOMES;

/** How a run came out. It looks as a single check does. */
export const OUTCOMES = { ok: { ...pass, word: 'OK' }, warn, fail };
