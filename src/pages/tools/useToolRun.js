import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Failure } from '~/dns/failure';
import { toastFailure } from '~/global/toast';
import { runTool } from '~/store/actions/tools';

// The message of any error but a Failure is not fit to show, and might quote a resolver's address.
const UNEXPECTED = new Failure('unexpected', 'Something unexpected went wrong. Try again.');

/**
 * One tool's latest run: `{ running, partial? }`, then `{ report, concealed }` or `{ failure }`. Starting another or leaving
 * the screen cancels it.
 */
export default function useToolRun(tool) {
    const dispatch = useDispatch();
    const [run, setRun] = useState({});
    const latest = useRef(null);
    useEffect(() => () => latest.current?.abort(), []);

    async function start(input) {
        latest.current?.abort();
        const { signal } = (latest.current = new AbortController());
        const show = next => signal.aborted || setRun(next);

        show({ running: true });
        try {
            const onProgress = partial => show({ running: true, partial });
            const { recorded, ...finished } = await dispatch(runTool({ tool, ...input }, { signal, onProgress }));
            show(finished);
            recorded.catch(toastFailure);
        } catch (error) {
            show({ failure: error instanceof Failure ? error : UNEXPECTED });
        }
    }

    return [run, start];
}
