import { SectionList } from 'react-native';

import { Footnote, IconButton, SectionTitle, Stack } from '@/components/design';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { CatalogueEntryCard } from '@/components/ui/package/CatalogueEntryCard';
import { RefreshStatus } from '@/components/ui/RefreshStatus';
import { useCatalogue } from '@/hooks/use-catalogue';
import { useContentStyle } from '@/hooks/use-content-style';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { groupBySupplier } from '@/lib/core/catalogue';
import { playHaptic } from '@/lib/haptics';
import { selectAlternatives } from '@/lib/store/selectors/package-selectors';
import { saveCatalogueAlternative } from '@/lib/store/thunks/package-thunks';
import type { ScreenProps } from '@/types/navigation';
import type { CatalogueEntry } from '@/types/package';

export function CatalogueScreen({ navigation, route }: ScreenProps<'Catalogue'>) {
  const dispatch = useAppDispatch();
  const { t } = useLocalizer();
  const contentStyle = useContentStyle();
  const saveTask = useTask();
  const { catalogue, status, isUserRefreshing } = useCatalogue();
  const alternatives = useAppSelector(selectAlternatives);
  const isAdding = route.params.purpose === 'add-alternative';
  const isAdded = (entry: CatalogueEntry) =>
    isAdding && alternatives.some(({ saved }) => saved.catalogueId === entry.id);

  function pickEntry(entry: CatalogueEntry): void {
    playHaptic('add');
    // A copy, so that picking the same entry again refills the form.
    if (!isAdding) {
      return navigation.popTo('PackageForm', { pickedEntry: { ...entry } }, { merge: true });
    }
    saveTask.runTask(async () => {
      await dispatch(saveCatalogueAlternative(entry));
      navigation.popToTop();
    });
  }

  return (
    <StackScreen
      isModal
      title={t('catalogue.title')}
      errorCode={saveTask.errorCode}
      action={
        <IconButton
          icon="refresh"
          tone="accent"
          label={t('common.refresh')}
          onPress={status.onRefresh}
        />
      }
    >
      <SectionList
        sections={groupBySupplier(catalogue?.entries ?? [])}
        initialNumToRender={6}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        refreshing={isUserRefreshing}
        onRefresh={status.onRefresh}
        ListHeaderComponent={
          <Stack>
            <RefreshStatus {...status} />
            {catalogue && <Footnote>{t('catalogue.advice')}</Footnote>}
          </Stack>
        }
        renderSectionHeader={({ section }) => <SectionTitle>{section.supplier}</SectionTitle>}
        renderItem={({ item }) => (
          <CatalogueEntryCard entry={item} isAdded={isAdded(item)} onPick={pickEntry} />
        )}
      />
    </StackScreen>
  );
}
