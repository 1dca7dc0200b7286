import { WidePages } from '@/components/layout';
import { SignedInOnly } from '@/features/auth/components/Guards';
import { StaffFrame } from '@/features/practice/components/StaffFrame';

export default function StaffLayout(): React.JSX.Element {
  return (
    <SignedInOnly mode="staff">
      <WidePages>
        <StaffFrame />
      </WidePages>
    </SignedInOnly>
  );
}
