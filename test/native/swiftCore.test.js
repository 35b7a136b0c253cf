import { describeModel } from '../model/run';
import { describeScenarios } from '../scenarios/run';
import { createCompiledRoutine } from './compiledRoutine';
import { phone } from './swift/phone';
import { createWorkspace } from './swift/toolchain';
// The suites share this file so that they share one compilation.
import './swift/queue.suite';
import './swift/profile.suite';
import './swift/files.suite';
import './swift/actions.suite';
import './swift/widget.suite';
import './swift/log.suite';
import './swift/sockets.suite';
import './swift/http.suite';
import './swift/values.suite';

jest.mock('~/services/native', () => require('./swift/phone'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const SDK_FREE = ['modules/sotto-dns/ios/Core', 'targets/widget/Core', 'test/native/swift/harness'];
const COMPILE_TIMEOUT_MS = 600_000;

const compiled = createCompiledRoutine();
let workspace;

jest.setTimeout(60_000);

beforeAll(async () => {
    workspace = createWorkspace(SDK_FREE);
    await workspace.run('swiftc', '-swift-version', '5', '-wmo', '-o', 'harness', ...workspace.swiftFiles);
    phone.workspace = workspace;
    compiled.start(stdio => workspace.start(['./harness'], stdio));
}, COMPILE_TIMEOUT_MS);

afterAll(() => {
    compiled.stop();
    workspace?.remove();
});

describeScenarios('iphone', compiled.routine);
describeModel({ kind: 'iphone', count: 100, seed: 853, routine: compiled.routine });
