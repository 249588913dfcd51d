import { Banner, Button, EmptyState, IconButton, Row } from '@/components/design';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { AlertSection } from '@/components/ui/package/AlertSection';
import { ContractSection } from '@/components/ui/package/ContractSection';
import { PackageCard } from '@/components/ui/package/PackageCard';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDeletePackage } from '@/hooks/use-delete-package';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { isFixedRate } from '@/lib/core/pricing/tariff';
import { selectIsPermissionMissing } from '@/lib/store/selectors/notification-selectors';
import { selectCurrentPackage } from '@/lib/store/selectors/package-selectors';
import { manageNotificationPermission } from '@/lib/store/thunks/reminder-thunks';

export function MyPackageScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { t } = useLocalizer();
  const { runTask, errorCode } = useTask();
  const deletePackage = useDeletePackage();
  const current = useAppSelector(selectCurrentPackage);
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const openForm = () => navigation.navigate('PackageForm', { isCurrent: true });
  const allowAction = {
    label: t('myPackage.allowNotifications'),
    onPress: () => runTask(() => dispatch(manageNotificationPermission())),
  };

  return (
    <TabScreen
      title={t('tabs.package')}
      errorCode={errorCode}
      action={
        current && (
          <IconButton icon="edit" tone="accent" label={t('common.edit')} onPress={openForm} />
        )
      }
    >
      <ScrollBody>
        {current ? (
          <>
            <PackageCard offer={current} />
            {isPermissionMissing && (
              <Banner
                tone="warning"
                message={t('myPackage.permissionMissing')}
                action={allowAction}
              />
            )}
            {current.contractEnd ? (
              <ContractSection contractEnd={current.contractEnd} />
            ) : (
              <Row
                icon="calendar"
                title={t('contract.addEndDate')}
                subtitle={t('packageForm.contractEndHint')}
                onPress={openForm}
              />
            )}
            {isFixedRate(current.tariff) && <AlertSection runTask={runTask} />}
            <Button
              variant="danger"
              icon="delete"
              label={t('myPackage.delete')}
              onPress={() => runTask(() => deletePackage(current))}
            />
          </>
        ) : (
          <EmptyState
            icon="package"
            title={t('myPackage.emptyTitle')}
            message={t('myPackage.emptyMessage')}
            action={{ label: t('myPackage.setUp'), onPress: openForm }}
          />
        )}
      </ScrollBody>
    </TabScreen>
  );
}
