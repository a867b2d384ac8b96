export const CYCLE_DAY_COUNT = 28;
export const WEEK_DAY_COUNT = 7;
/** Mode 21/7: the cycle day of the removal, which is the first patch-free day. */
export const REMOVAL_DAY = 22;
export const EXPECTED_PERIOD_FIRST_DAY = 23;
export const EXPECTED_PERIOD_LAST_DAY = 27;
export const PROJECTED_CYCLE_COUNT = 12;

export const CHANGE_GRACE_HOURS = 48;
export const MAX_WEAR_HOURS = WEEK_DAY_COUNT * 24 + CHANGE_GRACE_HOURS;
export const DETACHMENT_LIMIT_HOURS = 24;
export const MAX_PATCH_FREE_DAYS = 7;
export const BACKUP_DAYS = 7;
export const EMERGENCY_CONTRACEPTION_DAYS = 5;
export const MAX_CONSECUTIVE_PATCHES = 6;
/** An event done more than this long after `dueAt` is flagged `late` in the report. */
export const LATE_FLAG_HOURS = 24;

export const MAX_NOTE_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 120;
export const MAX_CONTACT_LENGTH = 120;
export const MAX_PATCH_INVENTORY_COUNT = 99;
