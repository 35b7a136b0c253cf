import { describeChain, fetchChain } from '../support/chain';
import { blame } from '../support/failures';

export async function domainCertificate(context, peer) {
    const chain = await fetchChain(context, peer).catch(blame('that host'));
    // The issuers matter only when something is wrong.
    return describeChain(chain.flaw ? chain : { ...chain, certificates: chain.certificates.slice(0, 1) });
}
