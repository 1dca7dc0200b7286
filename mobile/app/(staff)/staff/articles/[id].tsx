export { ArticleEditorScreen as default } from '@/features/knowledge/screens/ArticleEditorScreen';
