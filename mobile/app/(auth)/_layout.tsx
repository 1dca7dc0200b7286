import { PageStack } from '@/components/layout/PageStack';
import { SignedOutOnly } from '@/features/auth/components/Guards';

export default function SignedOutPages(): React.JSX.Element {
  return (
    <SignedOutOnly>
      <PageStack />
    </SignedOutOnly>
  );
}
