import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '@/i18n';
import type { FigureText } from '@/i18n/describe-overview';
import { Touchable } from '../Touchable';

interface Props {
  deviceId: string;
  text: FigureText;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A figure as one spoken phrase, which leads to its exact value where a model holds it. */
export function FigureLink({ deviceId, text, style, children }: Props): ReactNode {
  const { origin, isOld } = text.figure;
  const label = t.overview.spoken(text.label, text.text, isOld);
  if (!origin) {
    return (
      <View accessible aria-label={label} style={style}>
        {children}
      </View>
    );
  }
  const open = (): void =>
    router.navigate({
      pathname: `/device/${deviceId}/model`,
      params: { model: origin.modelId, address: origin.address, point: origin.path },
    });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t.overview.showsExact}
      onPress={open}
      style={style}
    >
      {children}
    </Touchable>
  );
}

/** Whether two readings of a figure look and sound the same, so that it need not be drawn again. */
export function isSameFigure(a: FigureText, b: FigureText): boolean {
  const looks = ({ label, text, figure }: FigureText): string =>
    JSON.stringify([label, text, figure.isOld, figure.origin]);
  return looks(a) === looks(b);
}
