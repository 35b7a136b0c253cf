import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import Field from '~/components/Field';
import Screen from '~/components/Screen';
import useAnnouncement from '~/components/useAnnouncement';
import { toastFailure } from '~/global/toast';
import { readClipboard } from '~/store/actions/clipboard';
import { checkSite } from '~/store/actions/siteCheck';
import { selectActiveResolver } from '~/store/selectors';
import { tryReading } from '~/tools/input';
import { readSite } from '~/tools/siteCheck';

import SiteResult from './SiteResult';

const NOTHING_PASTED = 'Nothing could be pasted. Copy the link first, or type the site’s name.';

/** Only the start of a link matters here, and links with tracking data can run to thousands of characters. */
const MAX_LINK_LENGTH = 2000;

export default function SiteCheck() {
    const dispatch = useDispatch();
    const resolver = useSelector(selectActiveResolver);
    const [{ text, error, site, outcome }, setForm] = useState({ text: '' });
    const latestCheck = useRef(null);

    useAnnouncement(error);
    useEffect(() => () => latestCheck.current?.abort(), []);

    function edit(typed) {
        latestCheck.current?.abort();
        setForm({ text: typed });
    }

    async function check(entered) {
        latestCheck.current?.abort();
        const reading = tryReading(readSite, entered);
        const form = { text: entered, error: reading.error, site: reading.value };
        setForm(form);
        if (reading.error) return;

        Keyboard.dismiss();
        latestCheck.current = new AbortController();
        const { signal } = latestCheck.current;
        try {
            const found = await dispatch(checkSite(form.site, signal));
            if (!signal.aborted) setForm({ ...form, outcome: found });
        } catch (failure) {
            if (signal.aborted) return;
            toastFailure(failure);
            setForm({ text: entered });
        }
    }

    async function paste() {
        const pasted = await dispatch(readClipboard());
        if (pasted === '') setForm({ text, error: NOTHING_PASTED });
        else await check(pasted.slice(0, MAX_LINK_LENGTH));
    }

    return (
        <Screen>
            <Field
                label="Link or site name"
                hint={
                    !outcome && `Sotto asks ${resolver.name} whether it blocks the site. It sends only the name, encrypted.`
                }
                value={text}
                error={error}
                maxLength={MAX_LINK_LENGTH}
                keyboardType="url"
                returnKeyType="go"
                onChangeText={edit}
                onSubmitEditing={() => check(text)}
            />
            {text === '' && (
                <Button icon={ClipboardPaste} onPress={paste}>
                    Paste and check
                </Button>
            )}
            {text !== '' && !outcome && (
                <Button loading={Boolean(site)} onPress={() => check(text)}>
                    Check
                </Button>
            )}
            {outcome && (
                <>
                    <SiteResult site={site} outcome={outcome} onRecheck={() => check(text)} />
                    <Button kind="text" onPress={() => edit('')}>
                        Check another site
                    </Button>
                </>
            )}
        </Screen>
    );
}
