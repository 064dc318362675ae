/** Ids of the built-in plugins. Stored sounds refer to them, so they never change. */

export const SYNTH_PLUGIN_ID = 'builtin:synth';
export const DELAY_PLUGIN_ID = 'builtin:delay';
export const REVERB_PLUGIN_ID = 'builtin:reverb';
