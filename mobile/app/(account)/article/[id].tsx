export { ArticleReaderScreen as default } from '@/features/knowledge/screens/ArticleReaderScreen';
