import { Badge, Button, Card, Footnote, RowContent, Stack, Text } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppSelector } from '@/hooks/use-store';
import { isEntryOutdated } from '@/lib/core/catalogue';
import { describeTariff, describeTerms, formatOfferTitle } from '@/lib/i18n/offer-descriptions';
import { selectToday, selectVatPct } from '@/lib/store/selectors/app-selectors';
import type { CatalogueEntry } from '@/types/package';

import { LinkButton } from '../LinkButton';

interface CatalogueEntryCardProps {
  entry: CatalogueEntry;
  isAdded: boolean;
  onPick(entry: CatalogueEntry): void;
}

export function CatalogueEntryCard({ entry, isAdded, onPick }: CatalogueEntryCardProps) {
  const localizer = useLocalizer();
  const { t, formatDay } = localizer;
  const vatPct = useAppSelector(selectVatPct);
  const today = useAppSelector(selectToday);
  const { tariff } = entry;

  return (
    <Card role="group" aria-label={formatOfferTitle(localizer, entry)}>
      <RowContent
        icon={tariff.type}
        title={entry.name}
        subtitle={`${t(`tariff.type.${tariff.type}`)} · ${t('catalogue.asOf', { date: formatDay(entry.validAsOf) })}`}
      />
      <Stack gap="none">
        <Text variant="label">{describeTariff(localizer, tariff, vatPct)}</Text>
        <Footnote>{describeTerms(localizer, entry, vatPct)}</Footnote>
      </Stack>
      {isEntryOutdated(entry, today) && (
        <Badge tone="warning" icon="warning" label={t('catalogue.outdated')} />
      )}
      {entry.isUnconfirmed && (
        <Badge tone="warning" icon="warning" label={t('catalogue.unconfirmed')} />
      )}
      <Stack direction="spread" gap="xs">
        {isAdded ? (
          <Badge tone="success" icon="check" label={t('catalogue.added')} />
        ) : (
          <Button
            variant="plain"
            icon="add"
            label={t('catalogue.choose')}
            onPress={() => onPick(entry)}
          />
        )}
        {entry.url !== null && (
          <LinkButton variant="muted" label={t('catalogue.website')} url={entry.url} />
        )}
      </Stack>
    </Card>
  );
}
