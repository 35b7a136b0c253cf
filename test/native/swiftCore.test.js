import { phone } from './swift/phone';
import { createWorkspace } from './swift/toolchain';
// The suites share this file so that they share one compilation.
import './swift/switch.suite';
import './swift/actions.suite';
import './swift/sockets.suite';
import './swift/http.suite';
import './swift/values.suite';

jest.mock('~/services/native', () => require('./swift/phone'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const SDK_FREE = ['modules/sotto-dns/ios/Core', 'targets/widget/WidgetStatus.swift', 'test/native/swift'];
const COMPILE_TIMEOUT_MS = 600_000;

let workspace;

jest.setTimeout(60_000);

beforeAll(async () => {
    workspace = createWorkspace(SDK_FREE);
    await workspace.run('swiftc', '-swift-version', '5', '-o', 'harness', ...workspace.swiftFiles);
}, COMPILE_TIMEOUT_MS);
beforeEach(() => phone.start(workspace));
afterEach(() => phone.stop());
afterAll(() => workspace?.remove());
