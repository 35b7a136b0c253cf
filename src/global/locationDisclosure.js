/** The ref of the dialog that App mounts. */
export const disclosureDialog = { current: null };

/**
 * Tells the user how Sotto uses location, and resolves with whether they agree to go on. With no dialog on screen to tell
 * them, they have not agreed.
 *
 * @param {'undetermined' | 'foreground' | 'settings'} step What comes next: Android's prompt from one of those two states,
 *     or system Settings.
 */
export const discloseLocation = async step => (await disclosureDialog.current?.show(step)) ?? false;
