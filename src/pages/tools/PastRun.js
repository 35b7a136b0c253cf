import { useState } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'react-redux';

import Button from '~/components/Button';
import Screen from '~/components/Screen';
import { type } from '~/global/theme';
import { fromToolRun, requestToRepeat } from '~/tools/report/toolRun';
import { TOOLS } from '~/tools/table';

import { formatWhen } from './formatWhen';
import Report from './Report';

/** A result from History, as it was. Opening it contacts nobody. */
export default function PastRun({ navigation, route }) {
    const { id, tool } = route.params;
    const store = useStore();
    // Read once, since running it again can push it out of History.
    const [report] = useState(() => fromToolRun(store.getState().history.find(run => run.id === id)));
    return (
        <Screen>
            <View>
                {report.input ? <Text style={type.body}>{report.input}</Text> : null}
                <Text style={type.note}>{formatWhen(report.at)}</Text>
            </View>
            <Report report={report} concealed={report}>
                <Button kind="tonal" onPress={() => navigation.replace('Tool', { tool, repeatId: id })}>
                    {requestToRepeat(report) ? 'Run again' : `Open ${TOOLS[tool].name}`}
                </Button>
            </Report>
        </Screen>
    );
}
