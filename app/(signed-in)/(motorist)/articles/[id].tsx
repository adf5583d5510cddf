import { useLocalSearchParams } from 'expo-router';

import { ArticleScreen } from '@/components/articles/ArticleScreen';

export default function ArticleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ArticleScreen id={id} />;
}
