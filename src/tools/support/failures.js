import { Failure } from '~/dns/failure';
import { CAUSES } from '~/dns/status/wording';

import { joinSentences } from '../report/wording';

/** Makes a `catch` handler for failures of the network. Cancellation and bugs pass through it. */
export const onFailure = handle => error => {
    if (!(error instanceof Failure) || error.code === 'cancelled') throw error;
    return handle(error);
};

/**
 * Resolves with `{ value }` or `{ failure }`, and rejects on cancellation or a bug. The caller may leave it unawaited, as
 * with a request that is started early in case its answer is needed.
 */
export function attempt(request) {
    const outcome = request.then(
        value => ({ value }),
        onFailure(failure => ({ failure })),
    );
    // Marks the rejection as handled. Whoever awaits `outcome` still gets it.
    outcome.catch(() => {});
    return outcome;
}

/** A `catch` handler that says who it was that could not be asked. `certificateTool` can explain a failure of TLS. */
export const couldNotAsk = (who, certificateTool) =>
    onFailure(cause => {
        const nextStep = cause.code === 'tls' && certificateTool && `${certificateTool} may show why.`;
        throw new Failure(cause.code, joinSentences(`Sotto could not ask ${who}.`, cause.message, nextStep), { cause });
    });

/** A `catch` handler for a DNS server that is the subject of a run. That it does not answer is a finding, so this gives a Result. */
export const didNotAnswer = ({ network }, name) =>
    onFailure(({ message }) => {
        const words = network.portal
            ? { headline: CAUSES.portal.headline, detail: `${name} cannot be reached until you sign in.` }
            : { headline: `${name} did not answer`, detail: `${message} Hijack Detector may show why.` };
        return { outcome: 'fail', ...words, sections: [] };
    });

export const MAX_BODY_BYTES = 2 ** 20;

/** A server was reached, and what it sent is of no use. */
export const unusable = (message, cause) => new Failure('unusable', message, { cause });

export const tooLarge = () => unusable('Its reply was larger than 1 MB.');
