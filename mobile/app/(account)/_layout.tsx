import { PageStack } from '@/components/layout/PageStack';
import { SignedInOnly } from '@/features/auth/components/Guards';

export default function AccountLayout(): React.JSX.Element {
  return (
    <SignedInOnly>
      <PageStack />
    </SignedInOnly>
  );
}
