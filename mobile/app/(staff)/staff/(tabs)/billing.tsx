export { BillingScreen as default } from '@/features/billing/screens/BillingScreen';
