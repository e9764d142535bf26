import { Button } from '@/components/ui/Button';

export const RemoveButton = (props: { testID: string; onPress: () => void }) => (
  <Button {...props} icon="trash-outline" look="danger" label="Remove" grow />
);
