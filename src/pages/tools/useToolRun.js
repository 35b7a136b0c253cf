import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { isBug } from '~/dns/failure';
import { toastFailure } from '~/global/toast';
import { runTool } from '~/store/actions/tools';

function toastUnrecorded(error) {
    toastFailure(isBug(error) ? error : { message: 'This result was not saved to History. The phone may be out of space.' });
}

/**
 * One tool's latest `run`: `{ running, partial? }`, then `{ report, concealed }` or `{ failure }`. Starting another, clearing
 * it or leaving the screen cancels it.
 *
 * @param {import('~/tools/run').Request} [firstRequest] Runs as soon as the screen opens.
 */
export default function useToolRun(firstRequest) {
    const dispatch = useDispatch();
    const [run, setRun] = useState({});
    const latest = useRef(null);

    const cancel = useCallback(() => latest.current?.abort(), []);

    const start = useCallback(
        async request => {
            cancel();
            latest.current = new AbortController();
            const { signal } = latest.current;
            const show = next => signal.aborted || setRun(next);

            show({ running: true });
            try {
                const onProgress = partial => show({ running: true, partial });
                const { recorded, ...finished } = await dispatch(runTool(request, { signal, onProgress }));
                show(finished);
                recorded.catch(toastUnrecorded);
            } catch (failure) {
                show({ failure });
            }
        },
        [cancel, dispatch],
    );

    useEffect(() => {
        if (firstRequest) start(firstRequest);
        return cancel;
    }, [cancel, firstRequest, start]);

    function clear() {
        cancel();
        setRun({});
    }

    return { run, start, clear };
}
