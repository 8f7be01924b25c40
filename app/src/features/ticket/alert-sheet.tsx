import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { choosesBy } from '../../ui/choices';
import { Sheet } from '../../ui/sheet';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { usePalette } from '../../ui/theme';
import { minTarget, pressedOpacity, radius, space } from '../../ui/tokens';

const positions = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

interface Props {
  position: number;
  onChoose: (position: number) => void;
  onClose: () => void;
}

export function AlertSheet({ position: chosen, onChoose, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const { digits } = useFormat();
  const { accent, sunken } = usePalette();

  return (
    <Sheet title={t`When to alert you`} onClose={onClose}>
      <Text variant="label">{t`Your place in line`}</Text>
      <Column role="radiogroup" aria-label={t`Your place in line`} gap="xs">
        {positions.map((row, index) => (
          <Row key={index} gap="xs">
            {row.map((position) => (
              <Pressable
                key={position}
                role="radio"
                aria-checked={position === chosen}
                {...choosesBy(() => onChoose(position))}
                style={({ pressed }) => [
                  { flex: 1, minHeight: minTarget + space.xs, justifyContent: 'center', borderRadius: radius.control },
                  { backgroundColor: position === chosen ? accent : sunken, opacity: pressed ? pressedOpacity : 1 },
                ]}
              >
                <Text variant="heading" centred ink={position === chosen ? 'onAccent' : 'ink'}>
                  {digits(position)}
                </Text>
              </Pressable>
            ))}
          </Row>
        ))}
      </Column>
      <Text ink="muted">{t`You’re alerted once at that place, and again when you’re called, as long as this screen is open.`}</Text>
    </Sheet>
  );
}
