import type { Appointment } from '@vetpractice/contract/booking';
import { callReceipt, type Receipt } from '@vetpractice/contract/checkin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, type Status, StatusPill } from '@/components/common';
import { useFontScale } from '@/components/common/fontScale';
import { Inline } from '@/components/layout';
import { space } from '@/constants';
import { useNow } from '@/hooks';
import { dial } from '@/utils/dial';

const LOOKS: Record<Receipt, Omit<Status, 'label'>> = {
  sent: { tone: 'neutral', icon: 'paper-plane' },
  seen: { tone: 'info', icon: 'eye' },
  on_my_way: { tone: 'good', icon: 'walk' },
  not_reached: { tone: 'bad' },
  no_app: { tone: 'attention', icon: 'megaphone' },
};

interface CallReceiptProps {
  visit: Appointment;
  /** The row's other pills, which share a line with the receipt. */
  children: ReactNode;
}

/** Whether the owner heard. It has its own clock, so that only called rows tick. */
export function CallReceipt({ visit, children }: CallReceiptProps): ReactElement {
  const { t } = useTranslation();
  const receipt = callReceipt(visit, useNow(1000));
  const usualText = useFontScale() <= 1;
  const phone = ['not_reached', 'no_app'].includes(receipt) && visit.ownerPhone;
  return (
    <Inline gap="xs" aria-live="polite">
      {children}
      <StatusPill label={t(`checkin.receipts.${receipt}`)} {...LOOKS[receipt]} />
      {visit.callMailedAt !== null && receipt !== 'on_my_way' && (
        <StatusPill label={t('checkin.receipts.mailed')} tone="neutral" icon="mail" />
      )}
      {phone ? (
        <View style={[styles.phone, usualText && styles.level]}>
          <PillButton
            outlined
            icon="call-outline"
            label={phone}
            accessibilityLabel={t('booking.phone', { phone })}
            onPress={() => dial(phone)}
          />
        </View>
      ) : null}
    </Inline>
  );
}

const styles = StyleSheet.create({
  phone: { maxWidth: '100%' },
  // Only its touch target is taller than the pills beside it.
  level: { marginVertical: -space.sm },
});
