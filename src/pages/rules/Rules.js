import { useCallback, useRef, useState } from 'react';
import { Text } from 'react-native';
import { dequal } from 'dequal';
import { useDispatch, useSelector } from 'react-redux';

import FormScreen from '~/components/FormScreen';
import Section from '~/components/Section';
import { draftOf, readRules } from '~/dns/input/rulesDraft';
import { needsWatcher } from '~/dns/rules/needs';
import { ruleSentence } from '~/dns/rules/wording';
import { type } from '~/global/theme';
import { saveRules } from '~/store/actions/rules';
import { selectSettings, selectStatusInputs } from '~/store/selectors';

import InertNotice from './InertNotice';
import LocationNotice from './LocationNotice';
import ModePicker from './ModePicker';
import NameList from './NameList';

const withErrors = (draft, errors = {}) => ({
    ...draft,
    included: { ...draft.included, error: errors.included },
    trusted: { ...draft.trusted, error: errors.trusted },
});

const editing = (list, update) => draft => ({ ...draft, [list]: update(draft[list]) });

export default function Rules() {
    const dispatch = useDispatch();
    const situation = useSelector(selectStatusInputs);
    const stored = draftOf(useSelector(selectSettings));
    const [draft, setDraft] = useState(stored);
    const form = useRef(null);
    const includedPart = useRef(null);
    const trustedPart = useRef(null);
    const { settings, errors } = readRules(draft);
    const specific = draft.ruleMode === 'ssids';

    const editIncluded = useCallback(update => setDraft(editing('included', update)), []);
    const editTrusted = useCallback(update => setDraft(editing('trusted', update)), []);

    async function save() {
        setDraft(withErrors(draft, errors));
        if (errors?.included) form.current.pointOut(includedPart.current, errors.included);
        else if (errors) form.current.pointOut(trustedPart.current, errors.trusted);
        else await dispatch(saveRules(settings));
        return !errors;
    }

    return (
        <FormScreen
            ref={form}
            changed={!dequal(withErrors(draft), withErrors(stored))}
            onSave={save}
            summary={
                <Text role="status" aria-live="polite" style={type.label}>
                    {ruleSentence(settings, situation)}
                </Text>
            }
        >
            <InertNotice />
            <ModePicker value={draft.ruleMode} onChange={ruleMode => setDraft(withErrors({ ...draft, ruleMode }))} />
            {(specific || draft.included.typed !== '') && (
                <NameList ref={includedPart} title="Included networks" list={draft.included} onChange={editIncluded} />
            )}
            {specific && <LocationNotice settings={settings} />}
            <NameList
                ref={trustedPart}
                title="Trusted networks"
                note="Protection is off on these in every mode. Anyone can give a hotspot the same name, so trust only what you must."
                list={draft.trusted}
                onChange={editTrusted}
            />
            {!specific && <LocationNotice settings={settings} />}
            {needsWatcher(settings, situation.os) && (
                <Section
                    title="In the background"
                    note="To follow these rules Sotto keeps running after you close it. Nothing survives a force stop: the phone stays as it was, even unprotected, until you open Sotto again."
                />
            )}
        </FormScreen>
    );
}
