import { createRef, useEffect, useMemo, useRef, useState } from 'react';
import { dequal } from 'dequal';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import FormScreen from '~/components/FormScreen';
import Screen from '~/components/Screen';
import { draftOf, readRules } from '~/dns/input/rulesDraft';
import { needsWatcher } from '~/dns/rules/needs';
import { saveRules } from '~/store/actions/rules';
import { selectOs, selectSettings, selectSettingsReadable } from '~/store/selectors';

import { ExceptionList, ExceptionSwitches, NoExceptions } from './Exceptions';
import InertNotice from './InertNotice';
import LocationNotice from './LocationNotice';
import ModePicker from './ModePicker';
import RulesSummary from './RulesSummary';
import WatcherSection from './WatcherSection';
import WifiList from './WifiList';

/** From the top of the screen down. */
const LISTS = ['included', 'trusted', 'excepted'];

const forEachList = make => Object.fromEntries(LISTS.map(name => [name, make(name)]));

function RulesForm() {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const stored = draftOf(useSelector(selectSettings));
    const [draft, setDraft] = useState(stored);
    const [errorsAtSave, setErrorsAtSave] = useState({});
    const [editedList, setEditedList] = useState(null);
    const form = useRef(null);
    const listViews = useMemo(() => forEachList(createRef), []);
    const { settings, errors } = readRules(draft);
    const specific = draft.ruleMode === 'ssids';

    const edit = fields => setDraft(latest => ({ ...latest, ...fields }));
    const listEditors = useMemo(
        () =>
            forEachList(name => update => {
                setEditedList(name);
                setDraft(latest => ({ ...latest, [name]: update(latest[name]) }));
            }),
        [],
    );

    // A field can be in view while its error, just beneath it, is not.
    const addError = draft[editedList]?.error;
    useEffect(() => {
        const view = addError && listViews[editedList].current;
        if (view) form.current.pointOut(view, addError);
    }, [addError, editedList, listViews]);

    const listProps = name => ({
        ref: listViews[name],
        list: draft[name],
        // An error from Save is shown only for as long as it is true.
        error: draft[name].error ?? (errorsAtSave[name] === errors[name] ? errors[name] : undefined),
        onChange: listEditors[name],
    });

    async function save() {
        setErrorsAtSave(errors);
        const invalid = LISTS.find(name => errors[name]);
        if (invalid) form.current.pointOut(listViews[invalid].current, errors[invalid]);
        else await dispatch(saveRules(settings));
        return !invalid;
    }

    return (
        <FormScreen
            ref={form}
            values={draft}
            changed={!dequal({ settings, errors }, readRules(stored))}
            onSave={save}
            summary={<RulesSummary settings={settings} />}
        >
            <InertNotice />
            <ModePicker value={draft.ruleMode} onChange={ruleMode => edit({ ruleMode })} />
            {(specific || draft.included.typed !== '') && <WifiList title="Included networks" {...listProps('included')} />}
            {specific && <LocationNotice settings={settings} />}
            <WifiList
                title="Trusted networks"
                note="Protection is off on these in every mode. Anyone can give a hotspot the same name, so trust only what you must."
                {...listProps('trusted')}
            />
            {!specific && <LocationNotice settings={settings} />}
            {os.setupDone && (needsWatcher(settings, os) || os.watcher !== 'unneeded') && <WatcherSection />}
            {os.capabilities.takesExceptions ? (
                <>
                    <ExceptionSwitches exceptCarrier={draft.exceptCarrier} exceptLocal={draft.exceptLocal} onChange={edit} />
                    <ExceptionList {...listProps('excepted')} />
                </>
            ) : (
                <NoExceptions />
            )}
        </FormScreen>
    );
}

export default function Rules() {
    if (useSelector(selectSettingsReadable)) return <RulesForm />;
    return (
        <Screen>
            <Banner
                title="Your rules could not be read"
                message="The phone still follows the rules that you last saved. Home says what to do next."
            />
        </Screen>
    );
}
