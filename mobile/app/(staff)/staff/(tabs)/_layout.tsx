import { useTranslation } from 'react-i18next';

import { TabFrame } from '@/components/layout';

export default function StaffTabs(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <TabFrame
      tabs={[
        { name: 'today', label: t('app.tabs.today'), icon: 'today' },
        { name: 'patients', label: t('app.tabs.patients'), icon: 'paw' },
        { name: 'billing', label: t('app.tabs.billing'), icon: 'receipt' },
        { name: 'content', label: t('app.tabs.content'), icon: 'albums' },
      ]}
    />
  );
}
