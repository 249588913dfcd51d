import { Banner } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { acceptRestoredSettings } from '@/lib/store/thunks/settings-thunks';

/** Tells the user when stored settings could not be read and defaults took their place. */
export function SettingsNotice() {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const isShown = useAppSelector((state) => state.app.wereSettingsCorrupt);
  if (!isShown) return null;
  const action = {
    label: t('common.dismiss'),
    onPress: () => runTask(() => dispatch(acceptRestoredSettings())),
  };
  return (
    <Banner
      tone="warning"
      message={t(errorCode ? `errors.${errorCode}` : 'startup.settingsCorrupt')}
      action={action}
    />
  );
}
