import { describeModel } from '../../../test/model/run';

describeModel({ kind: 'iphone', count: 200, seed: 853 });
