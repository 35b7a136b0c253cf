import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import Field from '~/components/Field';
import useAnnouncement from '~/components/useAnnouncement';
import { space } from '~/global/theme';
import { selectActiveResolver } from '~/store/selectors';
import { readRecordType, tryReading } from '~/tools/input';
import { defaultSource } from '~/tools/sources';
import { TOOLS } from '~/tools/table';

import SourcePicker from './SourcePicker';
import TypePicker from './TypePicker';

/** The input of a tool that takes one. While `invalid`, each field shows its own error. */
export default function ToolForm({ request, invalid, running, onEdit, onRun }) {
    const { tool, text, type = 'A', source } = request;
    const { field, about } = TOOLS[tool];
    const selected = useSelector(selectActiveResolver);
    const typeRead = tryReading(readRecordType, type);
    const { value: input, error } = tryReading(field.read, text, { type: typeRead.value });
    useAnnouncement(invalid && (error || typeRead.error));

    return (
        <View style={styles.form}>
            <Field
                label={field.label}
                placeholder={field.example}
                hint={about?.(selected.name)}
                error={invalid && error}
                value={text}
                inputMode="url"
                returnKeyType="go"
                onChangeText={next => onEdit({ text: next })}
                onSubmitEditing={onRun}
            />
            {field.takesType && (
                <TypePicker
                    value={type}
                    error={invalid && typeRead.error}
                    onChange={next => onEdit({ type: next })}
                    onSubmit={onRun}
                />
            )}
            {field.takesSource && (
                <SourcePicker
                    value={source ?? (input ? defaultSource(input, selected) : selected.id)}
                    onChange={next => onEdit({ source: next })}
                />
            )}
            <Button loading={running} onPress={onRun}>
                Run
            </Button>
        </View>
    );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
