import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import { useAccountActions } from '@/hooks/account/use-account-actions';
import { useAttemptSignOut } from '@/hooks/account/use-attempt-sign-out';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import type { Profile } from '@/types/records';

import { listProfileDifferences, type ProfileSide } from './profile-differences';
import { StepHeading } from './StepHeading';

const SIDES = ['account', 'device'] as const;

interface ProfileChoiceProps {
  accountProfile: Profile;
  deviceProfile: Profile;
}

export function ProfileChoice({ accountProfile, deviceProfile }: ProfileChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { chooseProfile } = useAccountActions();
  const signOut = useAttemptSignOut();
  const attemptWrite = useAttemptWrite();
  const [selectedSide, setSelectedSide] = useState<ProfileSide>('account');
  const differences = listProfileDifferences(accountProfile, deviceProfile);
  const footer = (
    <Button
      label={t('account.profileChoice.confirm')}
      onPress={() => attemptWrite(() => chooseProfile(selectedSide))}
    />
  );

  return (
    <StackScreen title={t('account.title')} footer={footer}>
      <StepHeading
        icon="business"
        title={t('account.profileChoice.heading')}
        message={t('account.profileChoice.message')}
      />
      {SIDES.map((side) => (
        <RowGroup key={side}>
          <RadioRow
            title={t(`account.profileChoice.${side}`)}
            isSelected={side === selectedSide}
            onPress={() => setSelectedSide(side)}
          />
          {differences.map((difference) => (
            <ValueRow
              key={difference.label}
              label={difference.label}
              value={difference[side]}
              placeholder={t('account.profileChoice.empty')}
            />
          ))}
        </RowGroup>
      ))}
      <Button variant="ghost" label={t('account.cancelChoice')} onPress={signOut} />
    </StackScreen>
  );
}
