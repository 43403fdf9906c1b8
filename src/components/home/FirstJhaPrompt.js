import { useNavigation } from '@react-navigation/native';
import { useIsLoadingRecords, useRecords } from '../../hooks/useRecords';
import { PromptCard } from '../common';

export function FirstJhaPrompt({ site }) {
  const navigation = useNavigation();
  const hasJha = useRecords('jha').some((jha) => jha.siteId === site.id && jha.status !== 'draft');
  const isLoading = useIsLoadingRecords();
  if (hasJha || isLoading) return null;
  return (
    <PromptCard
      icon="clipboard"
      title="No JHAs yet — plan your first job"
      message="A job hazard analysis lists each step, what could go wrong and how to prevent it."
      action={{
        title: 'Start a JHA',
        variant: 'primary',
        onPress: () => navigation.navigate('JhaStart'),
      }}
    />
  );
}
