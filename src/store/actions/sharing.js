import { createSelector } from '@reduxjs/toolkit';

import { Failure } from '~/dns/failure';
import { importResolvers } from '~/dns/sharing/importResolvers';
import { importRules } from '~/dns/sharing/importRules';
import { writeSetupText } from '~/dns/sharing/setupText';

import { settingsChanged } from '../reducers/settings';
import { selectCapabilities, selectCustomResolvers, selectSettings } from '../selectors';
import { resolverActions, saveAndPublish } from './resolvers';

const selectTakesExceptions = state => selectCapabilities(state).takesExceptions;

export const selectSetupText = createSelector(
    [selectCustomResolvers, selectSettings, selectTakesExceptions],
    (resolvers, settings, takesExceptions) => writeSetupText({ resolvers, settings, takesExceptions }),
);

/** What importing this set-up would add or change. */
export const selectImportPreview = createSelector(
    [(state, setup) => setup, selectCustomResolvers, selectSettings, selectTakesExceptions],
    (setup, custom, settings, takesExceptions) => ({
        resolvers: importResolvers(setup, custom),
        rules: importRules(setup, settings, { takesExceptions }),
    }),
);

export const shareSetup =
    () =>
    async (dispatch, getState, { shareSheet }) => {
        const text = selectSetupText(getState());
        try {
            await shareSheet.share(text);
        } catch (cause) {
            throw new Failure('share', 'The share sheet did not open. Use Copy instead.', { cause });
        }
    };

/** Saves what `selectImportPreview` shows, in one write. It neither selects a resolver nor turns protection on or off. */
export const importSetup =
    (setup, { withRules = true } = {}) =>
    (dispatch, getState, services) =>
        dispatch(
            saveAndPublish(state => {
                const { resolvers, rules } = selectImportPreview(state, setup);
                const error = resolvers.error ?? (withRules ? rules.error : undefined);
                if (error) throw new Failure('invalid', error);

                const synced = selectSettings(state).syncEnabled;
                const changes = resolvers.items
                    .filter(({ change }) => change)
                    .map(({ outcome, change }) => (outcome === 'add' ? { ...change, synced } : change));
                return [...resolverActions(state, changes, services), settingsChanged(withRules ? rules.changes : {})];
            }),
        );
