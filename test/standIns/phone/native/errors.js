/** An expected error of a native routine. */
export class NativeError extends Error {
    constructor(code, options) {
        super(code, options);
        this.code = code;
    }
}

/** The errors of one run of a routine. A step that fails does not stop the next, so that the phone still ends up right. */
export function createErrorList(device) {
    const required = [];

    /** Returns the step's error, or null if it worked. */
    function run(step, work) {
        try {
            work();
            return null;
        } catch (error) {
            if (!(error instanceof NativeError)) throw error;
            device.log.push(`native: Could not ${step}: ${error.code}`);
            return error;
        }
    }

    return {
        /** For a step that the next run repeats anyway. Its error is only logged. Returns whether it worked. */
        attempt: (step, work) => run(step, work) === null,

        /** For a step whose error the caller must get. Returns whether it worked. */
        require(step, work) {
            const error = run(step, work);
            if (error) required.push(error);
            return error === null;
        },

        throwFirst() {
            if (required.length > 0) throw required[0];
        },
    };
}
