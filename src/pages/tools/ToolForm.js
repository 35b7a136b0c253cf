import { useState } from 'react';
import { Keyboard } from 'react-native';

import Button from '~/components/Button';
import Choices from '~/components/Choices';
import Field from '~/components/Field';

/** The input of a tool that takes one. An `error` is about the text that was run, and goes when that is edited. */
export default function ToolForm({ field: { label, example, types }, hint, error, running, onRun }) {
    const [text, setText] = useState('');
    const [type, setType] = useState(types?.[0]);
    const [submitted, setSubmitted] = useState(null);

    function submit() {
        Keyboard.dismiss();
        setSubmitted(text);
        onRun({ text, type });
    }

    return (
        <>
            <Field
                label={label}
                placeholder={example}
                hint={hint}
                error={text === submitted && error}
                value={text}
                inputMode="url"
                returnKeyType="go"
                onChangeText={setText}
                onSubmitEditing={submit}
            />
            {types && (
                <Choices
                    label="Record type"
                    options={types.map(value => ({ value, label: value }))}
                    minWidth={80}
                    value={type}
                    onChange={setType}
                />
            )}
            <Button loading={running} onPress={submit}>
                Run
            </Button>
        </>
    );
}
