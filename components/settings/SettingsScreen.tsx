import { Frame } from '@/components/ui/Frame';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { colour } from '@/constants/tokens';
import { readCompanyName, readCompanyPhone } from '@/lib/report/branding';
import { goTo } from '@/stores/app/navigation';
import { useSettings } from '@/stores/app/settings';
import { backUpEverything, restoreFromFile } from '@/stores/projects/backup';

import { CalculatorSettings } from './CalculatorSettings';
import { CompanyField } from './CompanyField';
import { LogoSetting } from './LogoSetting';
import { SettingsGroup } from './SettingsGroup';

type Row = { icon: IconName; title: string; detail: string };

function SwitchRow({ name, ...row }: Row & { name: 'vibration' | 'diagnostics' }) {
  const value = useSettings((settings) => settings[name]);
  const toggle = (
    <Toggle
      bare
      label={row.title}
      value={value}
      onChange={(on) => void useSettings.update({ [name]: on })}
      testID={`setting-${name}`}
    />
  );
  return <ListRow inset {...row} trailing={toggle} />;
}

const ActionRow = (row: Row & { onPress: () => void; testID: string }) => (
  <ListRow inset {...row} mark={<Icon name="chevron-forward" tint={colour.muted} />} />
);

export function SettingsScreen() {
  return (
    <Frame title="Settings" testID="settings">
      <SettingsGroup title="On your PDFs">
        <>
          <CompanyField
            name="companyName"
            label="Company name"
            icon="business-outline"
            read={readCompanyName}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <CompanyField
            name="companyPhone"
            label="Phone"
            icon="call-outline"
            read={readCompanyPhone}
            inputMode="tel"
            autoComplete="tel"
          />
        </>
        <LogoSetting />
      </SettingsGroup>

      <CalculatorSettings />

      <SettingsGroup title="Backup">
        <ActionRow
          icon="share-outline"
          title="Back up everything"
          detail="Projects and settings, in one file"
          onPress={backUpEverything}
          testID="settings-backup"
        />
        <ActionRow
          icon="download-outline"
          title="Restore from a file"
          detail="Adds to what is here, after a preview"
          onPress={restoreFromFile}
          testID="settings-restore"
        />
      </SettingsGroup>

      <SettingsGroup title="This device">
        <SwitchRow
          name="vibration"
          icon="pulse-outline"
          title="Haptics"
          detail="Feel each key through a glove"
        />
        <SwitchRow
          name="diagnostics"
          icon="bug-outline"
          title="Diagnostics"
          detail="Send anonymous error reports"
        />
        <ActionRow
          icon="flask-outline"
          title="Billing sandbox"
          detail="Try a purchase or an expiry"
          onPress={() => goTo('/sandbox')}
          testID="open-sandbox"
        />
      </SettingsGroup>
    </Frame>
  );
}
