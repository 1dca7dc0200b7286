export { StaffTabs as default } from '@/features/practice/components/StaffFrame';
