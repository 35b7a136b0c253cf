import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { toastFailure } from '~/global/toast';
import { testEndpoint } from '~/store/actions/testEndpoint';

const PENDING = { outcome: 'pending', detail: 'Sending a query to this resolver…' };

/** Tests an endpoint on request. A change of endpoint, or leaving the screen, ends the test and drops its `result`. */
export default function useEndpointTest(endpoint) {
    const dispatch = useDispatch();
    const controller = useRef(null);
    const [result, setResult] = useState(null);

    const key = JSON.stringify(endpoint);
    useEffect(
        () => () => {
            controller.current?.abort();
            setResult(null);
        },
        [key],
    );

    async function run() {
        Keyboard.dismiss();
        controller.current?.abort();
        controller.current = new AbortController();
        const { signal } = controller.current;
        setResult(PENDING);
        try {
            const found = await dispatch(testEndpoint(endpoint, signal));
            if (signal.aborted) return;
            setResult(found);
            AccessibilityInfo.announceForAccessibility(found.detail);
        } catch (error) {
            if (signal.aborted) return;
            setResult(null);
            toastFailure(error);
        }
    }

    return { result, running: result === PENDING, run };
}
