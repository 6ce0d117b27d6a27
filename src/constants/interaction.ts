/** The accessibility actions of an element with the adjustable role. */
export const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A touch that moves further than this, in pt, is a drag. */
export const MAX_TAP_DISTANCE = 4;
