import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import uuid from 'react-native-uuid';

import { copyEntryTerms } from '@/lib/core/catalogue';
import {
  createPackageSchema,
  inheritOriginFields,
  toOfferValues,
  toPackageFormValues,
  type PackageFields,
} from '@/lib/forms/package-form';
import { savePackage } from '@/lib/store/thunks/package-thunks';
import type { StackParamList } from '@/types/navigation';

import { useLocalizer } from './use-localizer';
import { useAppSelector } from './use-store';

export function usePackageForm({
  isCurrent = false,
  packageId,
  pickedEntry,
}: StackParamList['PackageForm']) {
  const localizer = useLocalizer();
  const saved = useAppSelector((state) =>
    state.packages.find((item) => (isCurrent ? item.isCurrent : item.id === packageId)),
  );
  // Fixed for the life of the form, so that saving twice cannot create two packages.
  const [id] = useState(() => saved?.id ?? uuid.v4());
  const form = useForm({
    resolver: zodResolver(createPackageSchema(localizer)),
    defaultValues: toPackageFormValues(localizer, saved),
  });
  const { reset, getValues } = form;

  useEffect(() => {
    if (pickedEntry) {
      reset(
        { ...getValues(), ...toOfferValues(localizer, pickedEntry) },
        { keepDefaultValues: true },
      );
    }
  }, [getValues, localizer, pickedEntry, reset]);

  function createSaveThunk(fields: PackageFields) {
    const origin = pickedEntry ? copyEntryTerms(pickedEntry) : saved;
    return savePackage({ id, isCurrent, ...fields, ...inheritOriginFields(fields, origin) });
  }

  return { form, createSaveThunk };
}
