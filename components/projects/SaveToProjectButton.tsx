import { Button } from '@/components/ui/Button';
import { requirePro } from '@/stores/billing';
import { goTo } from '@/stores/navigation';

export function SaveToProjectButton({ type, disabled }: { type: string; disabled: boolean }) {
  const save = () => requirePro() && goTo(`/save/${type}`);
  return (
    <Button
      testID="save-to-project"
      icon="folder-outline"
      label="Save to project"
      grow
      disabled={disabled}
      onPress={save}
    />
  );
}
