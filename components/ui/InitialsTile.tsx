import type { ReactNode } from 'react';

import { getInitials } from '@/domain/text';
import { useLayout } from '@/hooks/use-layout';

import { TextTile } from './TextTile';

interface InitialsTileProps {
  name: string;
}

/** Left out in a narrow window, where the name beside it needs the width. */
export function InitialsTile({ name }: InitialsTileProps): ReactNode {
  const { isNarrow } = useLayout();
  return isNarrow ? null : <TextTile text={getInitials(name)} />;
}
