import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import Screen from '~/components/Screen';
import { size, space } from '~/global/theme';
import { TOOLS } from '~/tools/table';

import Findings from './Findings';
import ToolForm from './ToolForm';
import useToolRun from './useToolRun';

/** A tool that takes input. Its findings are always about what the form holds, so any edit clears them. */
export default function FormTool({ tool, firstRequest }) {
    const lastDomain = useSelector(state => state.tools.lastDomain);
    const [request, setRequest] = useState(firstRequest ?? { tool, text: TOOLS[tool].field.takesDomain ? lastDomain : '' });
    const { run, start, clear } = useToolRun(firstRequest);
    const page = useRef(null);
    const { height } = useWindowDimensions();
    const invalid = run.failure?.code === 'invalid';
    const redirect = run.report?.result.redirect;

    function edit(change) {
        setRequest({ ...request, ...change });
        clear();
    }

    function submit(next) {
        Keyboard.dismiss();
        setRequest(next);
        start(next);
    }

    // On a small phone the form leaves no room for the answer. Run stays in view, to show that the form is above.
    function reveal({ nativeEvent: { layout } }) {
        if (layout.y > height * 0.35) page.current.scrollTo({ y: layout.y - space.lg - size.touch - space.sm });
    }

    return (
        <Screen ref={page}>
            <ToolForm
                request={request}
                invalid={invalid}
                running={run.running}
                onEdit={edit}
                onRun={() => submit(request)}
            />
            {(run.report || run.failure) && !invalid && (
                <View style={styles.findings} onLayout={reveal}>
                    <Findings {...run}>
                        {redirect && (
                            <Button kind="tonal" onPress={() => submit({ tool, text: redirect })}>
                                Follow redirect
                            </Button>
                        )}
                    </Findings>
                </View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ findings: { gap: space.lg } });
