import { STORE_BEHAVIOURS } from './fake-billing';

/** The dev panel's switches. In a browser each is also a query parameter, such as `?network=offline`. */
export const OPTION_CHOICES = {
  services: ['sample', 'live'],
  network: ['online', 'offline', 'timeout', 'server-error'],
  key: ['accepted', 'rejected'],
  meters: ['one', 'two'],
  store: STORE_BEHAVIOURS,
  permission: ['undetermined', 'granted', 'denied'],
  disk: ['free', 'full'],
} as const;

export type DevOptions = {
  [Name in keyof typeof OPTION_CHOICES]: (typeof OPTION_CHOICES)[Name][number];
};

/** Takes each option's first choice where `values` has no valid one. */
export function parseDevOptions(values: Record<string, unknown>): DevOptions {
  const entries = Object.entries(OPTION_CHOICES).map(([name, choices]) => [
    name,
    choices.find((choice) => choice === values[name]) ?? choices[0],
  ]);
  return Object.fromEntries(entries) as DevOptions;
}
