import { useLocalSearchParams } from 'expo-router';

import { PromptView } from '@/components/ui/PromptView';

export default function PromptRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PromptView key={id} id={id} />;
}
