import { Failure } from '~/dns/failure';

/** Makes a `catch` handler for failures of the network. Cancellation and bugs pass through it. */
export const onFailure = handle => error => {
    if (!(error instanceof Failure) || error.code === 'cancelled') throw error;
    return handle(error);
};

/** A `catch` handler that says who it was that could not be asked. */
export const blame = who =>
    onFailure(({ code, message }) => {
        throw new Failure(code, `Sotto could not ask ${who}. ${message}`);
    });

/** A `catch` handler for the active resolver. That it does not answer is a finding, so this gives a Result. */
export const resolverDown = ({ name }) =>
    onFailure(({ message }) => ({ outcome: 'fail', headline: `${name} did not answer`, detail: message, sections: [] }));

export const MAX_BODY_BYTES = 2 ** 20;

/** A lookup service was reached, and what it sent is of no use. */
export const unusable = message => new Failure('unusable', message);

export const tooLarge = () => unusable('Its reply was larger than 1 MB.');
