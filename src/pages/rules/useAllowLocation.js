import { useDispatch, useSelector } from 'react-redux';

import { toastFailure } from '~/global/toast';
import { allowLocation, selectCanPromptForLocation } from '~/store/actions/permissions';

/** A banner's action for the location permission. Apple wants a neutral word on a button that leads to its prompt. */
export default function useAllowLocation() {
    const dispatch = useDispatch();
    return {
        label: useSelector(selectCanPromptForLocation) ? 'Continue' : 'Open Settings',
        onPress: () => dispatch(allowLocation()).catch(toastFailure),
    };
}
