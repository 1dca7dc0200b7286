export { PracticeSettingsScreen as default } from '@/features/practice/screens/PracticeSettingsScreen';
