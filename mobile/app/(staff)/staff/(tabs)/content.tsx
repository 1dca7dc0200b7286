export { ContentScreen as default } from '@/features/practice/screens/ContentScreen';
