import { useAccent } from '@/components/ui/accent';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

type Props = { title: string; words: string; onPress?: () => unknown; testID: string };

export function BoardRow({ title, words, onPress, testID }: Props) {
  const accent = useAccent();
  const mark = onPress && <Icon name="chevron-forward" size={18} tint={accent} />;
  return <ListRow inset testID={testID} title={title} detail={words} mark={mark} onPress={onPress} />;
}
