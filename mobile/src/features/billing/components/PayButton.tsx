import { type OnlineMethod, payInvoice } from '@vetpractice/contract/billing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Row, RowGroup } from '@/components/common';
import { OnlineButton } from '@/components/common/OnlineButton';
import { Sheet, showToast } from '@/components/modal';
import { useWrite } from '@/hooks';
import { errorText } from '@/services/api';

import { openCheckout, RETURN_TO } from '../services/checkout';

const ICONS: Record<OnlineMethod, IconName> = {
  paypal: 'logo-paypal',
  apple_pay: 'logo-apple',
  google_pay: 'logo-google',
  klarna: 'card-outline',
};

interface PayButtonProps {
  invoiceId: string;
  methods: OnlineMethod[];
  onReturn: () => Promise<void>;
}

export function PayButton({ invoiceId, methods, onReturn }: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'choosing' | 'paying'>();
  const pay = useWrite(payInvoice);

  const payWith = async (method: OnlineMethod): Promise<void> => {
    setStep('paying');
    const body = { method, returnTo: RETURN_TO };
    const started = await pay.run({ params: { id: invoiceId }, body });
    if (started.ok) {
      await openCheckout(started.reply.url, method).then(onReturn, (error: unknown) =>
        showToast(errorText(error), 'bad'),
      );
    }
    setStep(undefined);
  };

  return (
    <>
      <OnlineButton
        label={t('billing.owner.pay')}
        busy={step === 'paying'}
        onPress={() => setStep('choosing')}
      />
      <Sheet
        title={t('billing.owner.choose')}
        open={step === 'choosing'}
        onClose={() => setStep((now) => (now === 'choosing' ? undefined : now))}
      >
        <RowGroup>
          {methods.map((method) => (
            <Row
              key={method}
              icon={ICONS[method]}
              title={t(`billing.methods.${method}`)}
              onPress={() => void payWith(method)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
