import { PageStack } from '@/components/layout/PageStack';
import { SignedOutOnly } from '@/features/auth/components/Guards';

export default function AuthLayout(): React.JSX.Element {
  return (
    <SignedOutOnly>
      <PageStack />
    </SignedOutOnly>
  );
}
