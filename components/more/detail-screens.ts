import type { ComponentType } from 'react';

import { AccountScreen } from '@/components/account/AccountScreen';
import { BackupScreen } from '@/components/backup/BackupScreen';
import { HoursCriterionScreen } from '@/components/entries/HoursCriterionScreen';
import { HandoverScreen } from '@/components/handover/HandoverScreen';
import { LogoScreen } from '@/components/pro/LogoScreen';
import { ProScreen } from '@/components/pro/ProScreen';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import { VatOverviewScreen } from '@/components/vat/VatOverviewScreen';

import { DeleteDataScreen } from './DeleteDataScreen';
import { PrivacyScreen } from './PrivacyScreen';

/** The screens that Meer opens, by the name of their route in app/(stack)/. */
export const DETAIL_SCREENS = {
  profile: ProfileScreen,
  'vat-overview': VatOverviewScreen,
  'hours-criterion': HoursCriterionScreen,
  handover: HandoverScreen,
  backup: BackupScreen,
  logo: LogoScreen,
  account: AccountScreen,
  pro: ProScreen,
  privacy: PrivacyScreen,
  'delete-data': DeleteDataScreen,
} satisfies Record<string, ComponentType>;

export type DetailName = keyof typeof DETAIL_SCREENS;
