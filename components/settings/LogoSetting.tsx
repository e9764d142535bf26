import { Image } from 'expo-image';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ListRow } from '@/components/ui/ListRow';
import { useSubmit } from '@/components/ui/use-submit';
import { colour, corner, gap } from '@/constants/tokens';
import { chooseLogo, saveBranding, useBranding, useLogo } from '@/stores/projects/branding';
import { offerUndo } from '@/stores/projects/undo';

export function LogoSetting() {
  const { logoHash } = useBranding();
  const logo = useLogo(logoHash);
  const [denied, setDenied] = useState(false);
  const { submit, busy, failure } = useSubmit();

  const choose = () => submit(async () => setDenied((await chooseLogo()) === 'denied'));
  const remove = () =>
    submit(async () => {
      await saveBranding({ logoHash: null });
      offerUndo('Logo removed', () => saveBranding({ logoHash }));
    });

  const missing = logoHash && logo === null;
  return (
    <>
      <ListRow
        inset
        icon="image-outline"
        title="Logo"
        detail={missing ? 'Not on this device yet. Sync, or choose it again.' : 'Printed beside the name'}
      />
      {logo ? (
        <View style={styles.paper}>
          <Image
            source={logo}
            accessible
            accessibilityLabel="Your logo"
            contentFit="contain"
            style={styles.logo}
            testID="logo"
          />
        </View>
      ) : null}
      <ButtonRow>
        <Button
          grow
          label={logoHash ? 'Change logo' : 'Choose logo'}
          busy={busy}
          onPress={choose}
          testID="choose-logo"
        />
        {logoHash ? (
          <Button grow look="danger" label="Remove logo" onPress={remove} testID="remove-logo" />
        ) : null}
      </ButtonRow>
      {denied && (
        <Callout
          tone="error"
          testID="logo-denied"
          message={`To choose a logo, allow access to photos in your system settings. Until then, PDFs ${
            logoHash ? 'keep the present one' : 'have no logo'
          }.`}
        >
          <Button label="Open system settings" onPress={() => Linking.openSettings()} />
        </Callout>
      )}
      {failure ? <Callout tone="error" message={failure} testID="logo-error" /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  // Light, as the page is: a black logo would vanish on the card.
  paper: { padding: gap.md, borderRadius: corner.tile, backgroundColor: colour.text },
  logo: { height: 72 },
});
