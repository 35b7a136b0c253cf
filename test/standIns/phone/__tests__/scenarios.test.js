import { describeScenarios } from '../../../scenarios/run';
import { createAndroidSwitch } from '../native/androidSwitch';
import { createIphoneSwitch } from '../native/iphoneSwitch';

describeScenarios('iphone', createIphoneSwitch());
describeScenarios('android', createAndroidSwitch());
