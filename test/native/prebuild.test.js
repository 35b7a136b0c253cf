import { project } from './prebuild/project';
// The suites share this file so that they share one prebuild.
import './prebuild/ios.suite';
import './prebuild/android.suite';

jest.setTimeout(300_000);
beforeAll(project.prebuild);
afterAll(project.remove);
