import type { ReactNode } from 'react';
import { Screen } from '../../components/common';
import { Button, Logo, Row, Stack, Text, TextButton } from '../../components/ui';
import { FixedColorScheme } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { WelcomeIllustration } from './WelcomeIllustration';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  return (
    <FixedColorScheme value="dark">
      <Screen
        header={
          <Row>
            <Logo />
            <Text variant="title">Tillwell</Text>
          </Row>
        }
      >
        <WelcomeIllustration />
        <Stack gap="xl">
          <Stack gap="sm">
            <Text variant="display" role="heading" maxFontSizeMultiplier={1.3}>
              Get paid.{'\n'}
              <Text variant="display" color="accent" maxFontSizeMultiplier={1.3}>
                Know where it went.
              </Text>
            </Text>
            <Text variant="input" color="textSubtle">
              Invoices, payment links, in-store sales and transfers, in one business account.
            </Text>
          </Stack>
          <Stack gap="sm">
            <Button
              variant="accent"
              label="Create a business account"
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              variant="neutral"
              label="Sign in"
              onPress={() => navigation.navigate('SignIn')}
            />
            <TextButton label="Join a team" onPress={() => navigation.navigate('JoinTeam')} />
          </Stack>
        </Stack>
      </Screen>
    </FixedColorScheme>
  );
}
