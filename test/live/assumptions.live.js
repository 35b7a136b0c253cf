// This file contacts the real resolvers and lookup services.
import { rootCertificates } from 'node:tls';

import { ASSUMPTIONS } from '../contract';
import { createNodeTransport } from '../interop/lab/transport';

if (process.env.npm_lifecycle_event !== 'test:live') throw new Error('This suite runs only through `npm run test:live`.');

const internet = { addressFor: async ({ host, port }) => ({ host, port }) };
const transport = createNodeTransport({
    network: internet,
    roots: { system: rootCertificates.join('\n') },
    dialsHttps: true,
});

afterEach(transport.closeIdle);

for (const { name, verify } of ASSUMPTIONS) test(name, () => verify(transport));
