import { z } from 'zod/v3';

import type { NumberLimits } from '@/lib/core/limits';
import { parseDecimal } from '@/lib/core/numbers';
import type { Localizer } from '@/lib/i18n/localizer';

type TextFieldName<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values];

export interface FormReader<Values> {
  values: Values;
  rejectField(name: keyof Values, message: string): void;
  readText(name: TextFieldName<Values>, maxLength: number): string;
  readRequiredText(name: TextFieldName<Values>, maxLength: number): string;
  readNumber(name: TextFieldName<Values>, limits: NumberLimits): number;
  /** Returns null for an empty field. */
  readOptionalNumber(name: TextFieldName<Values>, limits: NumberLimits): number | null;
}

/** Builds a schema from a function that reads the typed text. Every invalid field is reported at once. */
export function createFormSchema<Values, Output>(
  { t, formatNumber }: Localizer,
  readForm: (reader: FormReader<Values>) => Output,
) {
  return z.custom<Values>().transform((values, context) => {
    const getText = (name: keyof Values) => String(values[name]).trim();
    const reader: FormReader<Values> = {
      values,
      rejectField: (name, message) =>
        context.addIssue({ code: 'custom', path: [String(name)], message }),
      readText(name, maxLength) {
        if (getText(name).length > maxLength) {
          reader.rejectField(name, t('validation.tooLong', { max: maxLength }));
        }
        return getText(name);
      },
      readRequiredText(name, maxLength) {
        if (getText(name) === '') reader.rejectField(name, t('validation.required'));
        return reader.readText(name, maxLength);
      },
      readNumber(name, { min, max }) {
        const value = parseDecimal(getText(name).replace(/[€%]/, ''));
        if (!(value >= min && value <= max)) {
          reader.rejectField(
            name,
            t('validation.range', { min: formatNumber(min), max: formatNumber(max) }),
          );
        }
        return value;
      },
      readOptionalNumber: (name, limits) =>
        getText(name) === '' ? null : reader.readNumber(name, limits),
    };
    return readForm(reader);
  });
}
