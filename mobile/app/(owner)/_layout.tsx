import { PageStack } from '@/components/layout/PageStack';
import { SignedInOnly } from '@/features/auth/components/Guards';

export default function OwnerLayout(): React.JSX.Element {
  return (
    <SignedInOnly mode="owner">
      <PageStack />
    </SignedInOnly>
  );
}
