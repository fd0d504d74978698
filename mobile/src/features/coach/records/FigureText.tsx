import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '@/design';
import { joinDetails, preventFigureBreaks } from '@/i18n/common';
import type { Figure } from './describeFigures';

export function FigureText({ title, period, detail }: Figure): ReactElement {
  const caption = joinDetails(period, detail);
  return (
    <View accessible>
      <Typography variant="title">{title}</Typography>
      {caption ? <Typography variant="caption">{caption}</Typography> : null}
    </View>
  );
}

export function ItemText({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View accessible>
      <Typography>{preventFigureBreaks(title)}</Typography>
      <Typography variant="caption">{detail}</Typography>
    </View>
  );
}
