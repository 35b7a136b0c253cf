import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Choices from '~/components/Choices';
import Section from '~/components/Section';
import { PRESETS } from '~/dns/presets';
import { toastFailure } from '~/global/toast';
import { setPresetProtocol } from '~/store/actions/protection';
import { selectCapabilities, selectSettings } from '~/store/selectors';

import { PROTOCOL_OPTIONS } from './options';
import ResolverRow from './ResolverRow';

const PROTOCOL_NOTE = 'Both encrypt your lookups.\nKeep DoH if unsure: fewer networks block it.';

export default function Presets() {
    const dispatch = useDispatch();
    const { presetProtocol } = useSelector(selectSettings);
    const hasChoice = useSelector(state => selectCapabilities(state).protocols.length > 1);

    return (
        <Section title="Presets" note={hasChoice && PROTOCOL_NOTE}>
            <Card>
                {PRESETS.map(preset => (
                    <ResolverRow key={preset.id} resolver={preset} />
                ))}
            </Card>
            {hasChoice && (
                <Choices
                    label="Protocol for presets"
                    options={PROTOCOL_OPTIONS}
                    value={presetProtocol}
                    onChange={chosen => dispatch(setPresetProtocol(chosen)).catch(toastFailure)}
                />
            )}
        </Section>
    );
}
