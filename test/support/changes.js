import { chooseResolver, setProtection } from '~/store/actions/protection';
import { saveResolver } from '~/store/actions/resolvers';
import { saveRules } from '~/store/actions/rules';

export const ON = setProtection(true);
export const OFF = setProtection(false);

export const trust = (...excludeSsids) => saveRules({ ruleMode: 'always', includeSsids: [], excludeSsids });
export const TRUST_HOME = trust('Home');

/** Adds a resolver named Mine, and selects it. */
export const chooseCustom = fields => async dispatch => {
    const usual = { name: 'Mine', protocol: 'dot', port: 853, bootstrapIps: [], filtering: 'none', synced: false };
    await dispatch(chooseResolver(await dispatch(saveResolver({ ...usual, ...fields }))));
};
