import { WidePages } from '@/components/layout';
import { PageStack } from '@/components/layout/PageStack';
import { SignedInOnly } from '@/features/auth/components/Guards';

export default function StaffLayout(): React.JSX.Element {
  return (
    <SignedInOnly mode="staff">
      <WidePages>
        <PageStack />
      </WidePages>
    </SignedInOnly>
  );
}
