import type { ReactNode } from 'react';

import { getInitials } from '@/domain/text';

import { TextTile } from './TextTile';

interface InitialsTileProps {
  name: string;
}

export function InitialsTile({ name }: InitialsTileProps): ReactNode {
  return <TextTile text={getInitials(name)} />;
}
