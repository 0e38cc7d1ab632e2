import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, tones, useTheme, type Tone } from '../../theme';
import type { IconName } from '../../types/icons';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const NAME_TONES: Tone[] = ['brand', 'info', 'purple', 'warning'];

interface TileProps {
  tone: Tone;
  size: number;
  isRound: boolean;
  children: ReactNode;
}

function Tile({ tone, size, isRound, children }: TileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radii.round : radii.button,
        backgroundColor: colors[tones[tone].background],
      }}
    >
      {children}
    </View>
  );
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return NAME_TONES[checksum % NAME_TONES.length] ?? 'brand';
}

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = getNameTone(name), size = 44 }: AvatarProps): ReactNode {
  return (
    <Tile tone={tone} size={size} isRound>
      <Text
        variant={size > 56 ? 'title' : 'strong'}
        color={tones[tone].foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Tile>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = 44,
  isRound = false,
}: IconTileProps): ReactNode {
  return (
    <Tile tone={tone} size={size} isRound={isRound}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </Tile>
  );
}
