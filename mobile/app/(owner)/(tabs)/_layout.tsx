import { useTranslation } from 'react-i18next';

import { TabFrame } from '@/components/layout';

export default function OwnerTabs(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <TabFrame
      tabs={[
        { name: 'index', label: t('app.tabs.home'), icon: 'home' },
        { name: 'pets', label: t('app.tabs.pets'), icon: 'paw' },
        { name: 'appointments', label: t('app.tabs.appointments'), icon: 'calendar' },
        { name: 'finances', label: t('app.tabs.finances'), icon: 'wallet' },
        { name: 'knowledge', label: t('app.tabs.knowledge'), icon: 'book' },
      ]}
    />
  );
}
