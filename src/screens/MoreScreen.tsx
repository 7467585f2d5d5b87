import { useTranslation } from 'react-i18next';
import { TabHeader } from '../components/Header';
import { Page } from '../components/Page';
import { Links } from '../features/more/Links';
import { Signature } from '../features/more/Signature';
import { Tiles } from '../features/more/Tiles';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Page header={<TabHeader title={t('tabs.More')} />}>
      <Tiles />
      <Links />
      <Signature />
    </Page>
  );
}
