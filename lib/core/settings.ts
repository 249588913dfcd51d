import { z } from 'zod/v3';

import { createBoundedSchema, type NumberLimits } from './limits';

export const LANGUAGES = ['et', 'ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SETTING_LIMITS = {
  vatPct: { min: 0, max: 100 },
  dayStart: { min: 0, max: 23 },
  dayEnd: { min: 1, max: 24 },
  alertThresholdPct: { min: 0, max: 100 },
  alertMinDiffCents: { min: 0, max: 50 },
} satisfies Record<string, NumberLimits>;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  vatPct: createBoundedSchema(SETTING_LIMITS.vatPct),
  dayStart: createBoundedSchema(SETTING_LIMITS.dayStart).int(),
  dayEnd: createBoundedSchema(SETTING_LIMITS.dayEnd).int(),
  dayWeekdaysOnly: z.boolean(),
  holidaysAreNight: z.boolean(),
  alertsEnabled: z.boolean(),
  alertThresholdPct: createBoundedSchema(SETTING_LIMITS.alertThresholdPct),
  alertMinDiffCents: createBoundedSchema(SETTING_LIMITS.alertMinDiffCents),
  proUnlocked: z.boolean(),
  onboardingCompleted: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'en',
  vatPct: 24,
  dayStart: 7,
  dayEnd: 22,
  dayWeekdaysOnly: true,
  holidaysAreNight: false,
  alertsEnabled: true,
  alertThresholdPct: 10,
  alertMinDiffCents: 1,
  proUnlocked: false,
  onboardingCompleted: false,
};

/** Returns the first supported language among the device's, which are in order of preference. */
function findSupportedLanguage(deviceLanguageCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.some((item) => item === code);
  return deviceLanguageCodes.find(isSupported) ?? DEFAULT_SETTINGS.language;
}

export function hasValidDayHours({
  dayStart,
  dayEnd,
}: Pick<Settings, 'dayStart' | 'dayEnd'>): boolean {
  return dayStart < dayEnd;
}

/** Keeps each valid field of `stored` and takes the default for every other field. */
export function restoreSettings(
  stored: Record<string, unknown>,
  deviceLanguageCodes: readonly string[],
) {
  const storedFields = Object.entries(settingsSchema.shape).filter(([field]) => field in stored);
  const validFields = storedFields.filter(
    ([field, schema]) => schema.safeParse(stored[field]).success,
  );
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    language: findSupportedLanguage(deviceLanguageCodes),
    ...Object.fromEntries(validFields.map(([field]) => [field, stored[field]])),
  };
  if (hasValidDayHours(settings)) {
    return { settings, hasInvalidFields: validFields.length < storedFields.length };
  }
  const { dayStart, dayEnd } = DEFAULT_SETTINGS;
  return { settings: { ...settings, dayStart, dayEnd }, hasInvalidFields: true };
}
