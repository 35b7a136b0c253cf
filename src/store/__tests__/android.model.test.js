import { describeModel } from '../../../test/model/run';

describeModel({ kind: 'android', count: 200, seed: 853 });
