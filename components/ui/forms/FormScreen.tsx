import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { IconButton } from '@/components/design';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { playHaptic } from '@/lib/haptics';
import type { AppThunk } from '@/lib/store/create-thunk';

import { ScrollBody } from '../layout/ScrollBody';
import { StackScreen } from '../layout/StackScreen';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  createSaveThunk(output: Output): AppThunk;
  children: ReactNode;
}

/** A modal form: the tick validates, saves and closes, and leaving with unsaved input asks first. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  createSaveThunk,
  children,
}: FormScreenProps<Values, Output>) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { systemUi } = useServices();
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    runTask(async () => {
      const shouldDiscard = await systemUi.confirmDestructiveAction({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
      });
      if (shouldDiscard) navigation.dispatch(data.action);
    }),
  );

  // Closing waits for the render in which the guard above is lifted.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(
    async (output) => {
      await dispatch(createSaveThunk(output));
      playHaptic('success');
      setIsSaved(true);
    },
    () => playHaptic('error'),
  );

  const saveButton = (
    <IconButton
      icon="check"
      tone="success"
      label={t('common.save')}
      onPress={() => runTask(submitForm)}
    />
  );
  return (
    <StackScreen isModal title={title} errorCode={errorCode} action={saveButton}>
      <FormProvider {...form}>
        <ScrollBody>{children}</ScrollBody>
      </FormProvider>
    </StackScreen>
  );
}
