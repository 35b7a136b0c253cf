import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useSelector, useStore } from 'react-redux';

import { unsupportedReason } from '~/dns/resolver';
import { toastFailure } from '~/global/toast';
import { protectWith } from '~/store/actions/protection';
import { selectCapabilities, selectDesired, selectWaitsOnUser } from '~/store/selectors';

/**
 * The form's "Save and use", as FormScreen's `mainSave`. It is null for the resolver that is in use already, and for one
 * that this phone cannot apply.
 *
 * @param {() => Promise<string | null>} form.save Resolves with the resolver's id if it was saved.
 */
export default function useSaveAndUse({ id, endpoint, save }) {
    const { dispatch, getState } = useStore();
    const navigation = useNavigation();
    const { protocols } = useSelector(selectCapabilities);
    // As it was when the form opened, so that the button stays while it works.
    const [desired] = useState(() => selectDesired(getState()));

    if (desired.enabled && desired.resolverId === id) return null;
    if (endpoint && unsupportedReason(endpoint, protocols)) return null;
    return {
        label: 'Save and use',
        async onSave() {
            const savedId = await save();
            // The form's work is done even if the phone does not take the resolver. Home then says why.
            if (savedId) await dispatch(protectWith(savedId)).catch(toastFailure);
            return savedId !== null;
        },
        leave() {
            navigation.popTo('Home');
            if (selectWaitsOnUser(getState())) navigation.navigate('Setup');
        },
    };
}
