import { getDate, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { formatWeekday } from '@/domain/dates';
import type { IsoDate } from '@/types/records';

import { TextTile } from './TextTile';

interface DateTileProps {
  date: IsoDate;
}

export function DateTile({ date }: DateTileProps): ReactNode {
  return <TextTile caption={formatWeekday(date)} text={String(getDate(parseISO(date)))} />;
}
