export { StaffBillScreen as default } from '@/features/billing/screens/StaffBillScreen';
