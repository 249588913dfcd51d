import { Row } from '@/components/design';
import { useLocalizer } from '@/hooks/use-localizer';

export function ContactedHosts() {
  const { t } = useLocalizer();
  return (
    <>
      <Row icon="prices" title={t('privacy.eleringTitle')} subtitle={t('privacy.elering')} />
      <Row icon="catalogue" title={t('privacy.catalogueTitle')} subtitle={t('privacy.catalogue')} />
    </>
  );
}
