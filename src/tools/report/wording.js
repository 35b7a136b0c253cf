import { FILTERING_NAMES, PROTOCOL_NAMES } from '~/dns/resolver';

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalized = text => text[0].toUpperCase() + text.slice(1);

/** Joins those that are there. Gives undefined if none is. */
export const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ') || undefined;

export const formatMs = ms => `${ms.toLocaleString('en-US')} ms`;

/** As in "7 Jan 2027, 09:30 UTC". Registries and certificates keep UTC, and a copied result may be read anywhere. */
export const formatUtc = date => new Date(date).toUTCString().replace(/^\w+, 0?(.+) (\d+:\d+):\d+ GMT$/, '$1, $2 UTC');

/** How a benchmark row is marked, or null if every query was answered. */
export function describeFailures({ failures, timeouts }) {
    if (failures === 0) return null;
    return failures === timeouts ? counted(timeouts, 'timeout') : `${failures} failed`;
}

/** A benchmark row's filter, and its protocol if that is not the one that the phone would use. */
export const describeRanked = ({ filtering, filterName, protocol }) => [
    filterName ?? FILTERING_NAMES[filtering],
    ...(protocol ? [`Over ${PROTOCOL_NAMES[protocol]}`] : []),
];
