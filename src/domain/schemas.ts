import * as v from 'valibot';
import { SOUND_IDS } from '@constants/sounds';
import { isExistingDate } from './dates';
import { MAX_CONTACT_LENGTH, MAX_MESSAGE_LENGTH, MAX_NOTE_LENGTH } from './limits';
import { isWithinLength } from './text';

/** The version of both the stored data and the export file. */
export const SCHEMA_VERSION = 1;

export const CYCLE_MODES = ['21/7', '28/0'] as const;
export const SCHEDULED_EVENT_TYPES = ['apply', 'change', 'remove'] as const;
export const WELLBEING_LEVELS = [1, 2, 3, 4, 5] as const;
export const FLOW_LEVELS = ['none', 'spotting', 'light', 'medium', 'heavy'] as const;
export const LEAD_MINUTES = [0, 15, 30, 60] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TIME_FORMATS = ['24h', '12h'] as const;
/** Weekday indexes: Monday, Saturday, Sunday. */
export const FIRST_WEEKDAYS = [1, 6, 0] as const;
export const APPLICATION_SITES = [
  'leftAbdomen',
  'rightAbdomen',
  'leftButtock',
  'rightButtock',
  'leftArm',
  'rightArm',
  'leftBack',
  'rightBack',
] as const;

const DATE_PATTERN = String.raw`\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const TIME_PATTERN = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;

function createDateSchema(suffixPattern: string) {
  const expression = new RegExp(`^${DATE_PATTERN}${suffixPattern}$`);
  return v.custom<string>(
    (value) => typeof value === 'string' && expression.test(value) && isExistingDate(value),
  );
}

function createTextSchema(maxLength: number) {
  return v.custom<string>((value) => typeof value === 'string' && isWithinLength(value, maxLength));
}

const localDateSchema = createDateSchema('');
const wallTimeSchema = createDateSchema(`T${TIME_PATTERN}`);
export const timestampSchema = createDateSchema(
  String.raw`T${TIME_PATTERN}:[0-5]\d(?:\.\d{3})?(?:Z|[+-]${TIME_PATTERN})`,
);
const modeSchema = v.picklist(CYCLE_MODES);
const siteSchema = v.picklist(APPLICATION_SITES);
const messageSchema = v.pipe(createTextSchema(MAX_MESSAGE_LENGTH), v.nonEmpty());

const cycleSchema = v.object({
  id: v.string(),
  startDate: localDateSchema,
  mode: modeSchema,
  skippedPeriod: v.boolean(),
  /** On the active cycle: null, or the planned end after a skip or an early removal. */
  endDate: v.nullable(localDateSchema),
  status: v.picklist(['active', 'done']),
});

const patchEventSchema = v.object({
  id: v.string(),
  cycleId: v.string(),
  /** `detach` and `replace` are unscheduled and are created already done. */
  type: v.picklist([...SCHEDULED_EVENT_TYPES, 'detach', 'replace']),
  dueAt: wallTimeSchema,
  doneAt: v.nullable(timestampSchema),
  late: v.boolean(),
  eventSource: v.nullable(v.picklist(['recorded', 'inferred'])),
  isMissed: v.boolean(),
  /** When true, `doneAt` is the earliest possible time and `dueAt` is the time of the report. */
  isTimeUnknown: v.boolean(),
  backupContraceptionEndsAt: v.nullable(timestampSchema),
  /** Whether a lapse caused the backup period that this event starts. */
  isAfterLapse: v.boolean(),
  applicationSite: v.nullable(siteSchema),
});

const patchEventsSchema = v.array(
  v.pipe(
    patchEventSchema,
    v.check(({ type, doneAt }) => doneAt !== null || (type !== 'detach' && type !== 'replace')),
  ),
);

const dayEntrySchema = v.object({
  date: localDateSchema,
  wellbeing: v.nullable(v.picklist(WELLBEING_LEVELS)),
  flow: v.nullable(v.picklist(FLOW_LEVELS)),
  note: createTextSchema(MAX_NOTE_LENGTH),
  updatedAt: timestampSchema,
});

const settingsSchema = v.object({
  mode: modeSchema,
  pendingModeChange: v.nullable(modeSchema),
  remindersOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.regex(new RegExp(`^${TIME_PATTERN}$`))),
  leadMinutes: v.picklist(LEAD_MINUTES),
  soundId: v.picklist(SOUND_IDS),
  messages: v.object({ apply: messageSchema, change: messageSchema, remove: messageSchema }),
  contactName: createTextSchema(MAX_CONTACT_LENGTH),
  contactReply: createTextSchema(MAX_CONTACT_LENGTH),
  onboarded: v.boolean(),
  themePreference: v.picklist(THEME_PREFERENCES),
  timeFormat: v.picklist(TIME_FORMATS),
  firstWeekday: v.picklist(FIRST_WEEKDAYS),
  disabledSites: v.array(siteSchema),
  patchInventory: v.nullable(
    v.object({ count: v.pipe(v.number(), v.integer(), v.minValue(0)), countedAt: timestampSchema }),
  ),
  isDelayWarningDismissed: v.boolean(),
  lastExportedAt: v.nullable(timestampSchema),
});

export const appDataSchema = v.object({
  /** In date order. The last one is active. */
  cycles: v.array(cycleSchema),
  /** The done events are in `doneAt` order. */
  events: patchEventsSchema,
  /** In date order. */
  dayEntries: v.array(dayEntrySchema),
  settings: settingsSchema,
  snooze: v.nullable(v.object({ eventKey: v.string(), fireAt: timestampSchema })),
  undoSnapshot: v.nullable(
    v.object({
      cycles: v.array(cycleSchema),
      events: patchEventsSchema,
      mode: modeSchema,
      pendingModeChange: v.nullable(modeSchema),
    }),
  ),
});

export type AppData = v.InferOutput<typeof appDataSchema>;
export type Cycle = v.InferOutput<typeof cycleSchema>;
export type PatchEvent = v.InferOutput<typeof patchEventSchema>;
export type DayEntry = v.InferOutput<typeof dayEntrySchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type CycleMode = (typeof CYCLE_MODES)[number];
export type ScheduledEventType = (typeof SCHEDULED_EVENT_TYPES)[number];
export type Wellbeing = (typeof WELLBEING_LEVELS)[number];
export type Flow = (typeof FLOW_LEVELS)[number];
export type ApplicationSite = (typeof APPLICATION_SITES)[number];
