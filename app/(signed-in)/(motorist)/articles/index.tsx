export { ArticlesScreen as default } from '@/components/articles/ArticlesScreen';
