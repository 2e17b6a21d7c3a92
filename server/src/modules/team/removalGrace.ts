import { DAY_MS } from '../../time.js';

/** How long after the removal a member's device can still push the sales it made before. */
export const REMOVED_MEMBER_GRACE_MS = 7 * DAY_MS;
